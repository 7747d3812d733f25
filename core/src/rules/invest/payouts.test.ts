import { FV } from "@formulajs/formulajs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays } from "../calendar";
import { calculateValuation, projectReturns } from "./payouts";

function createDeposit(terms = {}, startDate = "2027-01-08", principal = 1_00_000_00) {
    return {
        instrument: {
            kind: "fd",
            ytmPct: 9,
            tenureMonths: 60,
            payoutFrequency: "at_maturity",
            ...terms,
        },
        principal,
        startDate,
    };
}

function createBond(terms = {}, startDate = "2027-01-08") {
    return createDeposit(
        { kind: "bond", ytmPct: 12, tenureMonths: 12, payoutFrequency: "quarterly", ...terms },
        startDate,
    );
}

const ratePct = fc.integer({ min: 1, max: 2000 }).map((basisPoints) => basisPoints / 100);

test("a deposit compounds quarterly", () => {
    expect(projectReturns(createDeposit()).payouts).toEqual([
        { date: "2032-01-08", amount: 1_56_050_92 },
    ]);
});

test("months after the last full quarter earn simple interest", () => {
    expect(projectReturns(createDeposit({ ytmPct: 12, tenureMonths: 4 })).totalInterest).toBe(
        4030_00,
    );
});

test.each([
    ["2027-01-31", 1, "2027-02-28"],
    ["2027-01-31", 3, "2027-04-30"],
    ["2027-01-31", 12, "2028-01-31"],
    ["2027-01-31", 13, "2028-02-29"],
    ["2028-02-29", 12, "2029-02-28"],
    ["2028-02-29", 48, "2032-02-29"],
])("a deposit begun on %s for %i months matures on %s", (startDate, tenureMonths, expectedDate) => {
    expect(projectReturns(createDeposit({ tenureMonths }, startDate)).maturityPayout.date).toBe(
        expectedDate,
    );
});

test("monthly coupons return to the 31st after February", () => {
    expect(
        projectReturns(createBond({ tenureMonths: 3, payoutFrequency: "monthly" }, "2027-01-31"))
            .payouts,
    ).toEqual([
        { date: "2027-02-28", amount: 1000_00 },
        { date: "2027-03-31", amount: 1000_00 },
        { date: "2027-04-30", amount: 1_01_000_00 },
    ]);
});

test("a short last period pays a proportional coupon", () => {
    const { payouts } = projectReturns(createBond({ tenureMonths: 18, payoutFrequency: "yearly" }));
    expect(payouts.map(({ amount }) => amount)).toEqual([12_000_00, 1_06_000_00]);
});

test("a cumulative bond compounds yearly", () => {
    expect(
        projectReturns(createBond({ tenureMonths: 24, payoutFrequency: "at_maturity" }))
            .totalInterest,
    ).toBe(25_440_00);
});

test.each([
    ["2027-01-07", 1_00_000_00, "2027-04-08"],
    ["2027-01-08", 1_00_000_00, "2027-04-08"],
    ["2027-02-22", 1_01_500_00, "2027-04-08"],
    ["2027-04-08", 1_00_000_00, "2027-07-08"],
    ["2028-01-08", 1_03_000_00, undefined],
])("on %s a bond is worth %i paise", (today, expectedValue, expectedPayoutDate) => {
    const { value, nextPayout } = calculateValuation(createBond(), today);
    expect([value, nextPayout?.date]).toEqual([expectedValue, expectedPayoutDate]);
});

test("a deposit's maturity amount agrees with the spreadsheet function FV", () => {
    const property = fc.property(
        ratePct,
        fc.integer({ min: 1, max: 40 }),
        fc.integer({ min: 1000_00, max: 1e9 }),
        (ytmPct, quarterCount, principal) => {
            const { maturityPayout } = projectReturns(
                createDeposit({ ytmPct, tenureMonths: quarterCount * 3 }, "2027-01-08", principal),
            );
            expect(
                Math.abs(maturityPayout.amount - FV(ytmPct / 400, quarterCount, 0, -principal)),
            ).toBeLessThan(0.501);
        },
    );
    fc.assert(property, { seed: 7 });
});

test("a cumulative deposit's value never falls", () => {
    const property = fc.property(
        ratePct,
        fc.integer({ min: 1, max: 36 }),
        fc.nat(1200),
        (ytmPct, tenureMonths, dayCount) => {
            const deposit = createDeposit({ ytmPct, tenureMonths }, "2027-01-31");
            const getValue = (days) =>
                calculateValuation(deposit, addCalendarDays(deposit.startDate, days)).value;
            expect(getValue(dayCount + 1)).toBeGreaterThanOrEqual(getValue(dayCount));
        },
    );
    fc.assert(property, { seed: 7, numRuns: 500 });
});
