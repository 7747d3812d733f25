import { convertRateToPercent } from "@seedhi/core/rules/cards/rate";
import { isConditionalRule } from "@seedhi/core/rules/cards/rewardRule";
import {
    buildBenefitRecord,
    buildFeeRecord,
    buildRewardRecord,
    buildSourceCard,
} from "@seedhi/dev-server/testing/sourceCardFixtures";
import { describe, expect, test } from "vitest";
import { convertDataSet } from "./convertDataSet";
import { correctionsSchema } from "./corrections";
import { sourceCardSchema } from "./sourceSchema";

function convertSourceCard(overrides, correction = {}) {
    const content = sourceCardSchema.parse(buildSourceCard(overrides));
    const corrections = correctionsSchema.parse({
        assumed_exclusions: ["emi"],
        merchants: { mmt: { name: "MakeMyTrip", category: "travel" } },
        cards: { [content.id]: correction },
    });
    const dataSet = {
        cardFiles: [{ filePath: "river.yaml", content }],
        issuers: [{ id: "teesta", name: "Teesta Bank" }],
    };
    const { records, warnings } = convertDataSet(dataSet, corrections, "2027-01-08");
    return { ...records[0], warnings };
}

const withRewards = (overrides) => ({ rewards: [buildRewardRecord(overrides)] });
const withRule = (rule) =>
    withRewards({
        accelerated: [
            { category: "bonus", canonical_categories: ["dining"], multiplier: 3, ...rule },
        ],
    });

function convertRule(rule, ruleCorrection = {}) {
    return convertSourceCard(withRule(rule), { rules: { bonus: ruleCorrection } }).terms.rewards
        .rules[0];
}

function convertMilestones(milestone, correction) {
    const milestones = [
        { spend_inr: 50_000, cycle: "quarterly", benefit: "Gift", value_inr: 1000, ...milestone },
    ];
    return convertSourceCard({ benefits: [buildBenefitRecord({ milestones })] }, correction).terms
        .milestones;
}

describe("rules", () => {
    test.each([
        [{}, 3],
        [{ effective_rate: 20 }, 5],
        [{ effective_rate: 20, effective_per_inr: 200 }, 2.5],
        [{ effective_rate: 20, card_attributable_rate: 8 }, 2],
        [{ effective_rate: 20, slabs: [{ upto_spend_inr: null, rate_pct: 7 }] }, 7],
    ])("%j pays %d percent", (rule, expectedPercent) => {
        expect(convertRateToPercent(convertRule(rule).slabs[0].rate)).toBe(expectedPercent);
    });

    test.each([
        ["points", 250_00],
        ["cashback-inr", 1000_00],
        ["spend-inr", 30_00],
    ])("a cap of 1,000 %s is worth %d paise", (unit, expectedCap) => {
        expect(
            convertRule({ cap_per_cycle: 1000, cap_unit: unit, cycle: "statement" }),
        ).toMatchObject({ cap: expectedCap, monthCount: 1 });
    });

    test("a channel restricts a rule to its merchants", () => {
        expect(convertRule({ channel: { merchants: ["mmt", "new-cafe"] } })).toMatchObject({
            categories: [],
            merchants: [
                { name: "MakeMyTrip", category: "travel" },
                { name: "New cafe", category: "dining" },
            ],
        });
    });

    test.each([
        { canonical_categories: undefined },
        { canonical_categories: ["other"] },
        { mcc_list: [5812] },
        { applicability_pct: 30 },
    ])("%j is narrower than a category and is not counted", (rule) => {
        expect(isConditionalRule(convertRule(rule))).toBe(true);
    });

    test("a corrected threshold becomes a slab above the base rate", () => {
        const { slabs } = convertRule({}, { above_spend_inr: 20_000, cycle: "monthly" });
        expect(slabs.map(({ upTo, rate }) => [upTo, convertRateToPercent(rate)])).toEqual([
            [20_000_00, 1],
            [null, 3],
        ]);
    });

    test("a renamed rule does not escape its correction", () => {
        const { terms } = convertSourceCard(withRule({}), {
            rules: { "old-name": { counted: false } },
        });
        expect(isConditionalRule(terms.rewards.rules[0])).toBe(true);
    });

    test("a rate above 10% is reported", () => {
        expect(convertSourceCard(withRule({ multiplier: 30 })).warnings).toEqual([
            'warning teesta-river: rule "Bonus" pays 30%',
        ]);
    });

    test("a rate above 100% is refused", () => {
        expect(() => convertSourceCard(withRule({ multiplier: 101 }))).toThrow(
            "river.yaml: rewards",
        );
    });

    test.each([
        [{ exclusions: ["insurance-premiums", "other"] }, ["insurance"]],
        [{ mcc_exclusions: ["6513"] }, ["fuel", "rent"]],
        [{ exclusions: [] }, ["emi"]],
    ])("%j excludes %j", (record, expected) => {
        expect(convertSourceCard(withRewards(record)).terms.rewards.excludedCategories).toEqual(
            expected,
        );
    });
});

describe("milestones", () => {
    test("points are valued at the realised rate, not the stated value", () => {
        expect(convertMilestones({ reward_kind: "points", reward_units: 1000 })).toMatchObject([
            { value: 250_00 },
        ]);
    });

    test.each([{ value_inr: null }, { spend_inr: 0 }, { reward_kind: "fee-waiver" }])(
        "%j is not counted",
        (milestone) => {
            expect(convertMilestones(milestone)).toEqual([]);
        },
    );

    test.each([
        [{ trigger_window: "first-year" }, {}],
        [{}, { milestones: { 50000: { recurrence: "once" } } }],
    ])("%j with the correction %j pays once", (milestone, correction) => {
        expect(convertMilestones(milestone, correction)).toMatchObject([{ recurrence: "once" }]);
    });

    test.each([
        [{}, []],
        [
            { welcome: { spend_inr: 5000, months: 2 } },
            [{ value: 500_00, spend: 5000_00, recurrence: "once" }],
        ],
    ])("a welcome gift counts only as the correction %j states", (correction, expected) => {
        const benefits = [
            buildBenefitRecord({ welcome: [{ benefit: "Voucher", value_inr: 500 }] }),
        ];
        expect(convertSourceCard({ benefits }, correction).terms.milestones).toMatchObject(
            expected,
        );
    });
});

describe("fees and identity", () => {
    test("the record that covers today applies, and its last day is inclusive", () => {
        const fees = [
            buildFeeRecord({ effective_until: "2025-12-31", annual_fee_inr: 100 }),
            buildFeeRecord({
                effective_from: "2026-01-01",
                effective_until: "2027-01-08",
                annual_fee_inr: 200,
            }),
            buildFeeRecord({ effective_from: "2027-01-09", annual_fee_inr: 300 }),
        ];
        expect(convertSourceCard({ fees }).terms.fees.annualFee).toBe(200_00);
    });

    test.each([
        [{ spend_inr: "₹1,50,000", cycle: "annual" }, 1_50_000_00],
        [{ spend_inr: 25_000, cycle: "quarterly" }, 1_00_000_00],
        [{ spend_inr: 0, cycle: "annual" }, null],
    ])("the waiver %j needs %s paise a year", (waiver, expected) => {
        const fees = [buildFeeRecord({ fee_waiver: waiver })];
        expect(convertSourceCard({ fees }).terms.fees.waiverSpend).toBe(expected);
    });

    test("monthly interest is stated for a year", () => {
        expect(convertSourceCard({}).terms.fees.yearlyInterestPercent).toBe(43.2);
    });

    test.each([
        [withRewards({ currency: "cashback" }), []],
        [withRewards({ currency: "cashback", base: { rate: 1, per_inr: 100 } }), ["cashback"]],
        [{ network: "rupay", card_type: "secured" }, ["upi", "secured"]],
        [{ co_brand: { partner: "Udaan Air", category: "airline" } }, ["travel"]],
    ])("types follow the terms (case %#)", (overrides, expected) => {
        expect(convertSourceCard(overrides).types).toEqual(expected);
    });

    test.each([
        ["https://teesta.example/river.webp", "https://teesta.example/river.webp"],
        ["/cards/river.webp", null],
    ])("the image path %s gives the address %s", (path, expected) => {
        expect(convertSourceCard({ image_path: path }).imageUrl).toBe(expected);
    });
});
