import { IRR, PMT, RATE } from "@formulajs/formulajs";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { calculateAprPct, calculateRepayment } from "./repayment";

test.each([
    [5_00_000_00, 12, 60, 11_122_22, 11_122_53],
    [50_00_000_00, 8.5, 240, 43_391_16, 43_392_20],
    [10_000_00, 0, 6, 1_666_67, 1_666_65],
    [20_000_00, 15, 24, 969_73, 969_79],
])(
    "%i paise at %s percent over %i months has the EMI %i and the last instalment %i",
    (principal, ratePct, tenureMonths, emi, lastInstalment) => {
        expect(calculateRepayment(principal, ratePct, tenureMonths)).toEqual({
            emi,
            lastInstalment,
            instalmentCount: tenureMonths,
            totalRepayment: emi * (tenureMonths - 1) + lastInstalment,
        });
    },
);

test("₹20,000 at 15% over 24 months with ₹400 of fees has an APR of 17.07%", () => {
    expect(calculateAprPct(calculateRepayment(20_000_00, 15, 24), 19_600_00)).toBe(17.07);
});

test.each([0, 8.5, 12, 36])("with no fee the APR equals the rate of %s percent", (ratePct) => {
    expect(calculateAprPct(calculateRepayment(5_00_000_00, ratePct, 60), 5_00_000_00)).toBe(
        ratePct,
    );
});

describe("on random loans", () => {
    const loanArbitrary = fc.record({
        principal: fc.integer({ min: 10_000_00, max: 50_00_00_000_00 }),
        ratePct: fc.integer({ min: 1, max: 3600 }).map((basisPoints) => basisPoints / 100),
        tenureMonths: fc.integer({ min: 6, max: 360 }),
        feePct: fc.integer({ min: 0, max: 6 }),
    });

    function assertForLoans(assertLoan) {
        const property = fc.property(loanArbitrary, (loan) => {
            const repayment = calculateRepayment(loan.principal, loan.ratePct, loan.tenureMonths);
            const amountReceived = Math.round(loan.principal * (1 - loan.feePct / 100));
            const aprPct = calculateAprPct(repayment, amountReceived);
            assertLoan({
                ...loan,
                ...repayment,
                amountReceived,
                aprPct,
                monthlyRate: loan.ratePct / 1200,
            });
        });
        fc.assert(property, { seed: 20270108, numRuns: 500 });
    }

    test("the EMI is PMT rounded to the paisa", () => {
        assertForLoans(({ emi, monthlyRate, tenureMonths, principal }) => {
            const expected = PMT(monthlyRate, tenureMonths, -principal);
            // PMT computes 1 + rate in floating point, which loses digits of a small rate.
            const oracleError = (expected * Number.EPSILON) / monthlyRate;
            expect(Math.abs(emi - expected)).toBeLessThanOrEqual(0.5 + oracleError);
        });
    });

    test("the APR is the IRR of the instalments, rounded to two decimals", () => {
        assertForLoans(
            ({ aprPct, amountReceived, emi, lastInstalment, instalmentCount, monthlyRate }) => {
                const cashFlows = [
                    -amountReceived,
                    ...Array(instalmentCount - 1).fill(emi),
                    lastInstalment,
                ];
                const expected =
                    1200 *
                    IRR(
                        cashFlows.map((amount) => amount / emi),
                        monthlyRate,
                    );
                expect(aprPct).toBeCloseTo(expected, 2);
            },
        );
    });

    test("the APR is within 0.01 of RATE, which assumes equal instalments", () => {
        assertForLoans(({ aprPct, amountReceived, emi, tenureMonths, monthlyRate }) => {
            const expected = 1200 * RATE(tenureMonths, -1, amountReceived / emi, 0, 0, monthlyRate);
            expect(Math.abs(aprPct - expected)).toBeLessThan(0.01);
        });
    });

    test("the last instalment is positive", () => {
        assertForLoans(({ lastInstalment }) => expect(lastInstalment).toBeGreaterThan(0));
    });
});
