import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays } from "../calendar";
import { buildApplicant } from "./applicant";
import { evaluateEligibility } from "./evaluate";
import { buildEmiDeclaration } from "./existingEmis";

const TODAY = "2027-01-08";

const generateInteger = (min, max) => fc.integer({ min, max });
const generateThreshold = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const generateAmount = (min, max, step) => generateInteger(min, max).map((value) => value * step);

const policyArbitrary = fc.record({
    source: fc.constantFrom("lender", "lender", "indicative"),
    isSecured: fc.boolean(),
    isPincodeServed: generateThreshold(fc.boolean()),
    criteria: fc.record({
        minScore: generateThreshold(generateInteger(650, 780)),
        minAge: generateThreshold(generateInteger(18, 25)),
        maxAge: generateThreshold(generateInteger(55, 70)),
        minYearlyIncomeSalaried: generateThreshold(generateAmount(0, 10, 1_20_000_00)),
        minYearlyIncomeSelfEmployed: generateThreshold(generateAmount(0, 10, 1_20_000_00)),
        minBusinessYears: generateThreshold(generateInteger(1, 5)),
        maxEnquiries: generateThreshold(generateInteger(0, 5)),
        maxLatePayments: generateThreshold(generateInteger(0, 3)),
        maxFoirPct: generateThreshold(generateInteger(30, 70)),
        minCreditLimit: generateAmount(1, 20, 10_000_00),
        minDeposit: fc.constant(null),
    }),
});

const personArbitrary = fc.record({
    age: generateInteger(18, 75),
    score: fc.option(generateInteger(600, 900)),
    reportAgeDays: generateInteger(0, 55),
    enquiryCount: generateInteger(0, 4),
    latePaymentCount: generateInteger(0, 2),
    loanEmi: fc.option(generateAmount(1, 60, 1_000_00)),
    income: fc.option(
        fc.record({
            monthlyIncome: generateAmount(0, 20, 10_000_00),
            employmentType: fc.constantFrom("salaried", "self_employed", "not_employed"),
            businessYears: fc.option(generateInteger(0, 10)),
        }),
    ),
});

function evaluatePerson(policy, person) {
    const latePayment = { month: "2026-10", daysPastDue: 30, assetClass: null };
    const loan = buildAccount({
        group: "unsecured_loan",
        emi: person.loanEmi,
        paymentHistory: Array(person.latePaymentCount).fill(latePayment),
    });
    const sources = {
        profile: { dob: `${2026 - person.age}-06-01`, pincode: "560001" },
        declaration: person.income
            ? { ...person.income, ...buildEmiDeclaration(0, [], TODAY) }
            : undefined,
        report: buildReport({
            score: person.score,
            reportDate: addCalendarDays(TODAY, -person.reportAgeDays),
            accounts: [loan],
            enquiries: Array(person.enquiryCount).fill(buildEnquiry({ enquiredOn: "2026-10-01" })),
        }),
    };
    return evaluateEligibility({
        applicant: buildApplicant(sources, TODAY),
        policy,
        firmOffer: null,
    });
}

/** The definition of pre-qualified, written on the raw inputs with none of the engine's code. */
function isExpectedToQualify({ source, isSecured, isPincodeServed, criteria }, person) {
    const { income, loanEmi } = person;
    const hasReport = person.reportAgeDays <= 45;
    const minIncomes = {
        salaried: criteria.minYearlyIncomeSalaried,
        self_employed: criteria.minYearlyIncomeSelfEmployed,
    };
    const totalEmis = loanEmi + criteria.minCreditLimit / 20;

    const thresholdsAndOutcomes = [
        [isSecured ? null : criteria.minScore, hasReport && person.score >= criteria.minScore],
        [criteria.minAge, person.age >= criteria.minAge],
        [criteria.maxAge, person.age <= criteria.maxAge],
        [
            minIncomes.salaried ?? minIncomes.self_employed,
            income && income.monthlyIncome * 12 >= (minIncomes[income.employmentType] ?? Infinity),
        ],
        [
            criteria.minBusinessYears,
            income &&
                (income.employmentType !== "self_employed" ||
                    income.businessYears >= criteria.minBusinessYears),
        ],
        [isPincodeServed, isPincodeServed],
        [criteria.maxEnquiries, hasReport && person.enquiryCount <= criteria.maxEnquiries],
        [
            criteria.maxLatePayments,
            hasReport && person.latePaymentCount <= criteria.maxLatePayments,
        ],
        [
            criteria.maxFoirPct,
            hasReport &&
                income &&
                loanEmi !== null &&
                totalEmis * 100 <= income.monthlyIncome * criteria.maxFoirPct,
        ],
    ];
    return (
        source === "lender" &&
        thresholdsAndOutcomes.every(([threshold, isMet]) => threshold === null || isMet)
    );
}

const samples = fc
    .sample(fc.record({ policy: policyArbitrary, person: personArbitrary }), {
        seed: 20270108,
        numRuns: 3000,
    })
    .map((sample) => ({ ...sample, ...evaluatePerson(sample.policy, sample.person) }));

test.each(["pre_qualified", "not_eligible", "incomplete", "indicative"])(
    "the samples cover the status %s",
    (expected) => {
        expect(samples.filter(({ status }) => status === expected).length).toBeGreaterThan(100);
    },
);

test("no card is pre-qualified while a rule fails or is unknown", () => {
    const violation = samples.find(
        ({ status, rules }) =>
            status === "pre_qualified" && rules.some((rule) => rule.status !== "met"),
    );
    expect(violation).toBeUndefined();
});

test("a card is pre-qualified exactly when the independent definition says so", () => {
    const disagreement = samples.find(
        ({ status, policy, person }) =>
            (status === "pre_qualified") !== isExpectedToQualify(policy, person),
    );
    expect(disagreement).toBeUndefined();
});
