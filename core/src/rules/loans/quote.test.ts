import {
    buildTestApplicant,
    buildTestPolicy,
} from "@seedhi/dev-server/testing/eligibilityFixtures";
import { buildLoanTerms } from "@seedhi/dev-server/testing/loanFixtures";
import { describe, expect, test } from "vitest";
import { buildLoanQuote, calculateProcessingFee, compareTransfer, evaluateLoan } from "./quote";

const SIZE = { amount: 5_00_000_00, tenureMonths: 60 };
const quote = buildLoanQuote(buildLoanTerms(), SIZE);

test("a quote has the key facts of the loan", () => {
    expect(quote).toEqual({
        ...SIZE,
        ratePct: 12,
        offerId: null,
        aprPct: 12.52,
        emi: 11_122_22,
        lastInstalment: 11_122_53,
        processingFee: 5_900_00,
        amountReceived: 4_94_100_00,
        totalInterest: 1_67_333_51,
        totalCost: 1_73_233_51,
        totalRepayment: 6_67_333_51,
    });
});

test.each([
    [50_000_00, 1_180_00],
    [2_00_000_00, 2_360_00],
    [20_00_000_00, 5_900_00],
])("a 1 percent fee from ₹1,000 to ₹5,000 on %i paise is %i with GST", (amount, expected) => {
    expect(
        calculateProcessingFee(buildLoanTerms({ minFee: 1_000_00, maxFee: 5_000_00 }), amount),
    ).toBe(expected);
});

test.each([
    [750, 10.5],
    [749, 13.25],
    [680, 13.25],
    [679, 16],
    [null, 16],
])("score %s is quoted %s percent of a range from 10.5 to 16", (score, expected) => {
    expect(
        buildLoanQuote(buildLoanTerms({ minRatePct: 10.5, maxRatePct: 16 }), SIZE, score).ratePct,
    ).toBe(expected);
});

describe("a firm offer", () => {
    const firmOffer = {
        id: "offer-1",
        amountMax: SIZE.amount,
        ratePct: 10.75,
        expiresOn: "2027-02-01",
    };
    const inputs = {
        applicant: buildTestApplicant(),
        policy: buildTestPolicy({ minScore: 800 }),
        firmOffer,
    };

    test("fixes the rate and overrides the policy up to its amount", () => {
        expect(evaluateLoan(buildLoanTerms(), SIZE, inputs)).toMatchObject({
            quote: { ratePct: 10.75, offerId: "offer-1" },
            eligibility: { status: "pre_approved" },
        });
    });

    test("does not apply above its amount", () => {
        expect(
            evaluateLoan(buildLoanTerms(), { ...SIZE, amount: SIZE.amount + 1 }, inputs),
        ).toMatchObject({
            quote: { ratePct: 12, offerId: null },
            eligibility: { status: "not_eligible" },
        });
    });
});

describe("a balance transfer", () => {
    test("at the same rate loses exactly its fees", () => {
        const currentLoan = { ratePct: 12, remainingMonths: 60, foreclosureCharge: 10_000_00 };
        expect(compareTransfer(currentLoan, quote).saving).toBe(-15_900_00);
    });

    test("to an interest-free loan saves the current interest less the fee", () => {
        const freeQuote = buildLoanQuote(buildLoanTerms({ minRatePct: 0, maxRatePct: 0 }), SIZE);
        const currentLoan = { ratePct: 12, remainingMonths: 60, foreclosureCharge: 0 };
        expect(compareTransfer(currentLoan, freeQuote)).toEqual({
            currentInterest: 1_67_333_51,
            saving: 1_61_433_51,
        });
    });
});
