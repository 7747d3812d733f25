import { buildCard, buildRule, buildTerms } from "@seedhi/dev-server/testing/cardFixtures";
import { expect, test } from "vitest";
import { summarizeCard } from "./summary";

const summarizeTerms = (options) => summarizeCard(buildCard({ terms: buildTerms(options) }));

test.each([
    [{ categories: ["dining"] }, { scope: "category", percent: 5, category: "dining" }],
    [
        { merchants: [{ name: "Ola", category: "travel" }] },
        { scope: "merchant", percent: 5, merchantName: "Ola" },
    ],
    [{ upiCategories: ["other"] }, { scope: "upi", percent: 5 }],
    [{ label: "Weekends" }, { scope: "general", percent: 1 }],
])("the rule %j gives the top rate %j", (rule, expected) => {
    expect(summarizeTerms({ rules: [buildRule(5, rule)] }).topRate).toEqual(expected);
});

test("a card with only a joining fee is not lifetime free", () => {
    expect(summarizeTerms({ joiningFee: 250 }).isLifetimeFree).toBe(false);
});
