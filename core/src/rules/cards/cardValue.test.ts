import { buildMilestone, buildRule, buildTerms } from "@seedhi/dev-server/testing/cardFixtures";
import { describe, expect, test } from "vitest";
import { calculateCardValue } from "./cardValue";
import { compileTerms } from "./compileTerms";
import { listMerchantUpsides, listSpendTargets } from "./opportunities";
import { createSpendProfile } from "./presets";
import { calculateRate, convertPercentToRate } from "./rate";
import { listSpendEntries } from "./spend";

const SWIGGY = { name: "Swiggy", category: "dining" };

const buildInputs = (options, rupees, parts = {}) => [
    compileTerms(buildTerms(options)),
    listSpendEntries({ ...createSpendProfile(rupees), ...parts }),
];
const getValue = (...inputs) => calculateCardValue(...buildInputs(...inputs));
const getNetRupees = (...inputs) => getValue(...inputs).netYearly / 100;
const buildSlab = (upTo, percent) => ({
    upTo,
    rate: convertPercentToRate(percent),
    maxReward: null,
});

describe("rewards", () => {
    test("an excluded category earns nothing", () => {
        expect(getNetRupees({}, { rent: 20_000, other: 1000 })).toBe(120);
    });

    test("a reduced rate replaces the base rate", () => {
        const rules = [buildRule(0.25, { categories: ["utilities"] })];
        expect(getNetRupees({ rules }, { utilities: 1000 })).toBe(30);
    });

    test("the lowest of several matching rules applies", () => {
        const rules = [5, 2].map((percent) => buildRule(percent, { categories: ["travel"] }));
        expect(getNetRupees({ rules }, { travel: 1000 })).toBe(240);
    });

    test("a conditional rule is not counted", () => {
        const rules = [buildRule(10, { label: "Weekend dining" })];
        expect(getNetRupees({ rules }, { dining: 1000 })).toBe(120);
    });

    test("slabs are marginal", () => {
        const slabs = [buildSlab(5000_00, 2), buildSlab(null, 5)];
        const rules = [buildRule(0, { categories: ["online"], slabs })];
        expect(getNetRupees({ rules }, { online: 8000 })).toBe((100 + 150) * 12);
    });

    test("the total is rounded once, not rule by rule", () => {
        const slabs = [{ upTo: null, rate: calculateRate(0.05, 150), maxReward: null }];
        const rules = ["online", "dining"].map((category) =>
            buildRule(0, { categories: [category], slabs }),
        );
        expect(getNetRupees({ rules }, { online: 1, dining: 1 })).toBe(0.01);
    });
});

describe("caps", () => {
    const cappedRule = { categories: ["online"], capRupees: 500 };

    test.each([
        ["earns nothing past a monthly cap", {}, 500 * 12],
        [
            "earns the base rate past a cap if the terms say so",
            { earnsBasePastCap: true },
            600 * 12,
        ],
        ["earns a quarterly cap four times", { monthCount: 3 }, 500 * 4],
    ])("spend %s", (_, overrides, expected) => {
        const rules = [buildRule(5, { ...cappedRule, ...overrides })];
        expect(getNetRupees({ rules }, { online: 20_000 })).toBe(expected);
    });

    test("the categories of one rule share its cap", () => {
        const rules = [buildRule(5, { ...cappedRule, categories: ["online", "dining"] })];
        expect(getNetRupees({ rules }, { online: 10_000, dining: 10_000 })).toBe(6000);
    });

    test("rules in one group share a cap", () => {
        const rules = [
            buildRule(5, { ...cappedRule, capGroup: "partners" }),
            buildRule(4, { ...cappedRule, capGroup: "partners", categories: ["dining"] }),
        ];
        expect(getNetRupees({ rules }, { online: 10_000, dining: 10_000 })).toBe(6000);
    });

    test("the total cap limits all rules together", () => {
        const options = { rules: [buildRule(5, cappedRule)], monthlyTotalCap: 550 };
        expect(getNetRupees(options, { online: 10_000, other: 10_000 })).toBe(550 * 12);
    });
});

describe("merchants", () => {
    const rules = [buildRule(10, { merchants: [SWIGGY] })];
    const nameMerchant = (merchant) => ({
        merchantSpend: [{ category: "dining", merchant, amount: 400_00 }],
    });

    test("a merchant's rate does not count unless the merchant is named", () => {
        expect(getNetRupees({ rules }, { dining: 1000 }, nameMerchant("Zomato"))).toBe(120);
    });

    test.each(["Swiggy", "SWIGGY"])("naming %s earns its rate on its part only", (name) => {
        expect(getNetRupees({ rules }, { dining: 1000 }, nameMerchant(name))).toBe((40 + 6) * 12);
    });

    test("the upside of an unnamed merchant is reported separately", () => {
        expect(listMerchantUpsides(...buildInputs({ rules }, { dining: 1000 }))).toEqual([
            { category: "dining", merchantNames: ["Swiggy"], yearlyGain: 1080_00 },
        ]);
    });
});

describe("UPI", () => {
    const getUpiRupees = (options) =>
        getNetRupees(options, { groceries: 1000 }, { upiSpend: { groceries: 1000_00 } });

    test("a card that cannot pay by UPI earns nothing on it", () => {
        expect(getUpiRupees({ acceptsUpi: false })).toBe(0);
    });

    test.each([
        ["a UPI rule's rate", buildRule(2, { upiCategories: ["groceries"] }), 240],
        ["the base rate, not a category's bonus", buildRule(5, { categories: ["groceries"] }), 120],
        ["a category's reduced rate", buildRule(0.5, { categories: ["groceries"] }), 60],
    ])("UPI spend earns %s", (_, rule, expected) => {
        expect(getUpiRupees({ acceptsUpi: true, rules: [rule] })).toBe(expected);
    });
});

describe("costs", () => {
    const waivable = { fee: 500, waiverSpend: 1_20_000, basePercent: 0 };

    test.each([
        [{ other: 10_000 }, 0],
        [{ other: 9999 }, -590],
        [{ other: 9999, rent: 20_000 }, -590],
    ])("the fee with GST on %j leaves %d", (rupees, expected) => {
        expect(getNetRupees(waivable, rupees)).toBe(expected);
    });

    test("a waiver does not cover the joining fee", () => {
        expect(getValue(waivable, { other: 10_000 }).netFirstYear).toBe(-590_00);
    });

    test("the distance to the waiver is a monthly amount", () => {
        expect(listSpendTargets(...buildInputs(waivable, { other: 7000 }))).toMatchObject([
            { milestone: null, monthlyShortfall: 3000_00, yearlyGain: 590_00 },
        ]);
    });

    test.each([
        [0, 1200],
        [2, 1200 - 2832],
        [null, 1200 - 4956],
    ])("a markup of %s is deducted with GST", (forexMarkupPercent, expected) => {
        expect(getNetRupees({ forexMarkupPercent }, { international: 10_000 })).toBe(expected);
    });
});

describe("milestones", () => {
    test.each([
        [{ monthCount: 12 }, 500, 500],
        [{ monthCount: 3 }, 2000, 2000],
        [{ monthCount: 2 }, 0, 0],
        [{ monthCount: 3, recurrence: "once" }, 500, 0],
        [{ recurrence: "renewal" }, 0, 500],
        [{ categories: ["travel"] }, 0, 0],
    ])("%j pays %d in the first year and %d later", (overrides, firstYear, laterYear) => {
        const options = { basePercent: 0, milestones: [buildMilestone(30_000, 500, overrides)] };
        expect(getValue(options, { other: 10_000 })).toMatchObject({
            netFirstYear: firstYear * 100,
            netYearly: laterYear * 100,
        });
    });

    test("the next target is the nearest milestone not yet reached", () => {
        const milestones = [3_60_000, 60_000, 2_40_000].map((spend) => buildMilestone(spend, 500));
        expect(listSpendTargets(...buildInputs({ milestones }, { other: 10_000 }))).toMatchObject([
            { yearlyThreshold: 2_40_000_00, monthlyShortfall: 10_000_00 },
        ]);
    });
});
