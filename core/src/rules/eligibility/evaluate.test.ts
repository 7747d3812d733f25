import {
    buildTestApplicant,
    buildTestPolicy,
} from "@seedhi/dev-server/testing/eligibilityFixtures";
import { describe, expect, test } from "vitest";
import { GUEST_APPLICANT } from "./applicant";
import { evaluateEligibility } from "./evaluate";
import { isNearMiss } from "./nearMisses";

function evaluateCard(criteria, applicant = {}, policy = {}) {
    return evaluateEligibility({
        applicant: buildTestApplicant(applicant),
        policy: buildTestPolicy(criteria, policy),
        firmOffer: null,
    });
}

function buildCredit({ enquiryEndDates = [], latePaymentEndDates = [] }) {
    return {
        credit: {
            score: 720,
            enquiryCount: enquiryEndDates.length,
            enquiryEndDates,
            latePaymentEndDates,
        },
    };
}

const SALARIED_ONLY = { minYearlyIncomeSalaried: 6_00_000_00 };
const BOTH_INCOMES = { ...SALARIED_ONLY, minYearlyIncomeSelfEmployed: 9_00_000_00 };
const SELF_EMPLOYED = { employmentType: "self_employed" };
const TWO_DATES = ["2027-03-14", "2027-06-28"];

describe("a single rule", () => {
    test.each([
        [{ minScore: 720 }, { score: 720 }, "met"],
        [{ minScore: 720 }, { score: 719 }, "not_met"],
        [{ minScore: 720 }, { score: null }, "not_met"],
        [{ minScore: 720 }, { credit: null }, "unknown"],
        [{ minAge: 21, maxAge: 60 }, { age: 20 }, "not_met"],
        [{ minAge: 21, maxAge: 60 }, { age: 21 }, "met"],
        [{ minAge: 21, maxAge: 60 }, { age: 60 }, "met"],
        [{ minAge: 21, maxAge: 60 }, { age: 61 }, "not_met"],
        [BOTH_INCOMES, { monthlyIncome: 50_000_00 }, "met"],
        [BOTH_INCOMES, { monthlyIncome: 49_999_99 }, "not_met"],
        [BOTH_INCOMES, { ...SELF_EMPLOYED, monthlyIncome: 50_000_00 }, "not_met"],
        [BOTH_INCOMES, { ...SELF_EMPLOYED, monthlyIncome: 75_000_00 }, "met"],
        [BOTH_INCOMES, { employmentType: "not_employed" }, "not_met"],
        [BOTH_INCOMES, GUEST_APPLICANT, "unknown"],
        [SALARIED_ONLY, SELF_EMPLOYED, "not_met"],
        [{ minBusinessYears: 3 }, { ...SELF_EMPLOYED, businessYears: 3 }, "met"],
        [{ minBusinessYears: 3 }, { ...SELF_EMPLOYED, businessYears: 2 }, "not_met"],
        [{ minBusinessYears: 3 }, SELF_EMPLOYED, "unknown"],
        [{ maxEnquiries: 2 }, buildCredit({ enquiryEndDates: TWO_DATES }), "met"],
        [{ maxEnquiries: 1 }, buildCredit({ enquiryEndDates: TWO_DATES }), "not_met"],
        [{ maxEnquiries: 1 }, { credit: null }, "unknown"],
        [{ maxLatePayments: 0 }, {}, "met"],
        [{ maxLatePayments: 1 }, buildCredit({ latePaymentEndDates: TWO_DATES }), "not_met"],
        [{ maxLatePayments: 1 }, { credit: null }, "unknown"],
        [{ maxFoirPct: 50, minCreditLimit: 1_00_000_00 }, { existingEmis: 45_000_00 }, "met"],
        [{ maxFoirPct: 50, minCreditLimit: 1_00_000_00 }, { existingEmis: 45_000_01 }, "not_met"],
        [{ maxFoirPct: 50 }, { monthlyIncome: 0 }, "not_met"],
        [{ maxFoirPct: 50 }, { existingEmis: null }, "unknown"],
    ])("%j with %j is %s", (criteria, applicant, expected) => {
        expect(evaluateCard(criteria, applicant).rules).toMatchObject([{ status: expected }]);
    });

    test("business age does not apply to a salaried user", () => {
        expect(evaluateCard({ minBusinessYears: 3 }).rules).toEqual([]);
    });

    test("an indicative income says nothing about another employment type", () => {
        const { rules } = evaluateCard(SALARIED_ONLY, SELF_EMPLOYED, { source: "indicative" });
        expect(rules).toMatchObject([{ status: "unknown" }]);
    });

    test.each([
        [2, null],
        [1, "2027-03-14"],
        [0, "2027-06-28"],
    ])("a limit of %i enquiries fails until %s", (maxEnquiries, expected) => {
        const { rules } = evaluateCard(
            { maxEnquiries },
            buildCredit({ enquiryEndDates: TWO_DATES }),
        );
        expect(rules[0].failsUntil).toBe(expected);
    });
});

describe("status", () => {
    test("indicative criteria never pre-qualify", () => {
        expect(evaluateCard({ minScore: 700 }, {}, { source: "indicative" }).status).toBe(
            "indicative",
        );
    });

    test("indicative criteria never reject", () => {
        expect(evaluateCard({ minScore: 800 }, {}, { source: "indicative" }).status).toBe(
            "indicative",
        );
    });

    test("a failed rule takes precedence over an unknown one", () => {
        expect(evaluateCard({ minScore: 700, minAge: 40 }, { credit: null }).status).toBe(
            "not_eligible",
        );
    });

    test("a secured card needs no score and has a deposit in place of a chance", () => {
        const eligibility = evaluateCard(
            { minScore: 700, minAge: 18, minDeposit: 5_000_00 },
            { score: null },
            { isSecured: true },
        );
        expect(eligibility).toMatchObject({
            status: "pre_qualified",
            chance: null,
            minDeposit: 5_000_00,
        });
    });
});

describe("chance", () => {
    test.each([
        [750, 40_000_00, "high"],
        [750, 40_000_01, "medium"],
        [749, 40_000_00, "medium"],
        [680, 55_000_00, "medium"],
        [680, 55_000_01, "low"],
        [679, 55_000_00, "low"],
        [900, 55_000_01, "low"],
        [null, 10_000_00, "low"],
    ])("score %s with %i paise of EMIs on ₹1,00,000 is %s", (score, totalEmis, expected) => {
        const applicant = buildTestApplicant({ score, existingEmis: 10_000_00 });
        const inputs = { applicant, policy: buildTestPolicy(), firmOffer: null };
        expect(evaluateEligibility(inputs, totalEmis - 10_000_00).chance).toBe(expected);
    });

    test("a card adds 5% of its minimum limit to the EMIs", () => {
        expect(evaluateCard({ minCreditLimit: 2_00_000_00 })).toMatchObject({
            newEmi: 10_000_00,
            foirPct: 10,
        });
    });

    test("a ratio just above a limit is not shown as the limit", () => {
        expect(
            evaluateCard({ minCreditLimit: 1_00_000_00 }, { existingEmis: 35_000_01 }).foirPct,
        ).toBe(40.1);
    });

    test.each(["credit", "monthlyIncome", "existingEmis"])("is unknown without %s", (field) => {
        expect(evaluateCard({}, { [field]: null }).chance).toBeNull();
    });
});

test.each([
    [{ minScore: 770 }, {}, true],
    [{ minScore: 771 }, {}, false],
    [{ minScore: 730 }, { score: null }, false],
    [{ minScore: 730, minAge: 40 }, {}, false],
    [{ minScore: 730, maxFoirPct: 50 }, { existingEmis: null }, false],
    [{ maxEnquiries: 1 }, buildCredit({ enquiryEndDates: TWO_DATES }), true],
    [{ minAge: 37 }, {}, true],
    [{ maxAge: 35 }, {}, false],
    [SALARIED_ONLY, { monthlyIncome: 40_000_00 }, true],
    [SALARIED_ONLY, { monthlyIncome: 39_999_00 }, false],
    [SALARIED_ONLY, SELF_EMPLOYED, false],
    [{ maxFoirPct: 50 }, { existingEmis: 50_000_00 }, true],
    [{ maxFoirPct: 50 }, { monthlyIncome: 4_000_00 }, false],
])("%j with %j is a near miss: %s", (criteria, applicant, expected) => {
    const blockingRules = evaluateCard(criteria, applicant).rules.filter(
        ({ status }) => status !== "met",
    );
    expect(isNearMiss(blockingRules, buildTestApplicant(applicant).existingEmis)).toBe(expected);
});
