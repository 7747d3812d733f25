import { spendProfileArbitrary, termsArbitrary } from "@seedhi/dev-server/testing/cardArbitraries";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sumAmounts } from "../money";
import { rankCards } from "./cardValue";
import { compileTerms } from "./compileTerms";
import { RATE_SCALE } from "./rate";
import { getHighestRate } from "./rewardRule";
import { getTotalMonthlySpend, listSpendEntries, sumYearlySpend } from "./spend";
import { explainCardValue } from "./working";

function checkEveryWorking(year, checkWorking) {
    fc.assert(
        fc.property(termsArbitrary, spendProfileArbitrary, (sourceTerms, profile) => {
            const terms = compileTerms(sourceTerms);
            const { lines } = explainCardValue(terms, listSpendEntries(profile), year);
            checkWorking({ lines, terms, profile });
        }),
        { seed: 4, numRuns: 500 },
    );
}

test.each([
    ["first", "netFirstYear"],
    ["later", "netYearly"],
])("the lines of the %s year add up to the ranking's %s", (year, totalName) => {
    checkEveryWorking(year, ({ lines, terms, profile }) => {
        const [worth] = rankCards([{ id: "card", terms }], profile);
        expect(sumAmounts(lines.map(({ amount }) => amount))).toBe(worth[totalName]);
    });
});

test("the lines account for all spend exactly once", () => {
    checkEveryWorking("later", ({ lines, profile }) => {
        const entries = lines.flatMap((line) => line.entries ?? []);
        expect(sumYearlySpend(entries)).toBe(getTotalMonthlySpend(profile) * 12);
    });
});

test("no reward line exceeds its rule's rate or cap", () => {
    checkEveryWorking("later", ({ lines }) => {
        for (const { rule, spend, amount } of lines.filter(({ kind }) => kind === "reward")) {
            const yearlyCap = ((rule.cap ?? Infinity) * 12) / rule.monthCount;
            const uncapped = Math.ceil((spend * getHighestRate(rule)) / RATE_SCALE);
            expect(amount).toBeLessThanOrEqual(Math.min(yearlyCap, uncapped));
        }
    });
});
