import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { expect, test } from "vitest";
import { getLastCountedDate } from "./enquiryWindow";
import { buildFactorEvidence } from "./factorEvidence";
import { rateFactor } from "./factorRating";
import { calculateFactors } from "./factors";
import { isLateMonth } from "./paymentHistory";
import { getScoreBand } from "./scoreBand";

function calculateAccountFactors(...accounts) {
    return calculateFactors(buildReport({ accounts: accounts.map(buildAccount) }));
}

test.each([
    ["a card with no limit", { creditLimit: null }],
    ["a closed card", { isOpen: false }],
    ["a loan that reports a limit", { group: "unsecured_loan" }],
    ["a corporate card", { group: "card_like" }],
])("utilisation excludes %s", (_name, overrides) => {
    const factors = calculateAccountFactors(
        { balance: 25_000_00 },
        { balance: 90_000_00, ...overrides },
    );
    expect(factors.utilisationPct).toBe(25);
});

test("utilisation is unknown when no card reports a limit", () => {
    expect(calculateAccountFactors({ creditLimit: null }).utilisationPct).toBeNull();
});

test("utilisation can exceed 100%", () => {
    expect(calculateAccountFactors({ balance: 1_60_005_00 }).utilisationPct).toBe(160.01);
});

test.each([
    [1, null, true],
    [0, "substandard", false],
    [null, "special_mention", true],
    [null, "standard", false],
])("%s days past due with class %s is late: %s", (daysPastDue, assetClass, expected) => {
    expect(isLateMonth({ month: "2026-12", daysPastDue, assetClass })).toBe(expected);
});

test("one late month in 300 does not round up to 100% on time", () => {
    const paymentHistory = Array.from({ length: 300 }, (_, index) => ({
        month: "2026-12",
        daysPastDue: index === 0 ? 30 : 0,
        assetClass: null,
    }));
    expect(calculateAccountFactors({ paymentHistory }).paymentHistory.onTimePct).toBe(99);
});

test("credit age counts completed months and includes closed accounts", () => {
    const factors = calculateAccountFactors({}, { openedOn: "2017-01-09", isOpen: false });
    expect(factors.creditAgeMonths).toBe(119);
});

test.each([
    ["2026-07-07", 0],
    ["2026-07-08", 1],
    ["2027-01-08", 1],
])("an enquiry of %s adds %i to a report of 8 January 2027", (enquiredOn, expected) => {
    const report = buildReport({ enquiries: [buildEnquiry({ enquiredOn })] });
    expect(calculateFactors(report).enquiries6m).toBe(expected);
});

test.each([
    ["2026-03-15", "2026-09-15"],
    ["2026-02-28", "2026-08-31"],
    ["2026-08-31", "2027-02-28"],
])("an enquiry of %s counts until %s", (enquiredOn, expected) => {
    expect(getLastCountedDate(enquiredOn)).toBe(expected);
});

test("evidence lists accounts oldest first and undated ones last", () => {
    const accounts = [null, "2022-05-01", "2018-02-01"].map((openedOn) =>
        buildAccount({ openedOn }),
    );
    const evidence = buildFactorEvidence(buildReport({ accounts }));
    expect(evidence.accounts.map(({ openedOn }) => openedOn)).toEqual([
        "2018-02-01",
        "2022-05-01",
        null,
    ]);
});

test.each([
    [300, "poor"],
    [649, "poor"],
    [650, "fair"],
    [749, "good"],
    [750, "very_good"],
    [900, "excellent"],
])("a score of %i is %s", (score, expected) => {
    expect(getScoreBand(score)).toBe(expected);
});

test.each([
    ["utilisation", { utilisationPct: 29.99 }, "good"],
    ["utilisation", { utilisationPct: 30 }, "fair"],
    ["utilisation", { utilisationPct: 55 }, "poor"],
    ["utilisation", { utilisationPct: null }, "unknown"],
    ["payment_history", { paymentHistory: { onTimePct: 99 } }, "fair"],
    ["credit_age", { creditAgeMonths: 23 }, "poor"],
    ["enquiries", { enquiries6m: 1 }, "good"],
    ["mix", { mix: { cards: 2, securedLoans: 0, unsecuredLoans: 0, other: 0 } }, "fair"],
])("%s with %j is rated %s", (factor, factors, expected) => {
    expect(rateFactor(factor, factors)).toBe(expected);
});
