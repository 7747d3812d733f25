import { SPEND_CATEGORIES, type SpendProfile } from "@seedhi/core/api/cardSpend";
import { RATE_SCALE } from "@seedhi/core/rules/cards/rate";
import fc from "fast-check";
import { buildTerms } from "./cardFixtures";

const category = fc.constantFrom(...SPEND_CATEGORIES);
const categories = fc.subarray(SPEND_CATEGORIES);
const merchantName = fc.constantFrom("Amazon", "Swiggy", "MakeMyTrip", "PhonePe", "HDFC SmartBuy");
const amount = fc.oneof(fc.nat(5000_00), fc.nat(2_00_000_00));
const monthCount = fc.constantFrom(1, 3, 12);
const rate = fc.nat(RATE_SCALE / 4);

const slabs = fc
    .tuple(fc.option(amount, { freq: 2 }), rate, rate)
    .map(([upTo, firstRate, lastRate]) => [
        ...(upTo === null ? [] : [{ upTo, rate: firstRate, maxReward: null }]),
        { upTo: null, rate: lastRate, maxReward: null },
    ]);

const rule = fc.record({
    label: fc.constant("Rule"),
    categories,
    merchants: fc.array(fc.record({ name: merchantName, category })),
    upiCategories: categories,
    slabs,
    monthCount,
    cap: fc.option(fc.nat(5000_00)),
    capGroup: fc.constantFrom(null, "shared"),
    earnsBasePastCap: fc.boolean(),
});

const milestone = fc.record({
    description: fc.constant("Voucher"),
    spend: amount,
    monthCount,
    categories: fc.option(categories, { freq: 2 }),
    value: fc.nat(5000_00),
    recurrence: fc.constantFrom("every_period", "once", "renewal"),
});

export const termsArbitrary = fc
    .record({
        fee: fc.nat(12_500),
        joiningFee: fc.nat(12_500),
        waiverSpend: fc.option(fc.nat(25_00_000), { nil: undefined }),
        basePercent: fc.nat(500).map((basisPoints) => basisPoints / 100),
        forexMarkupPercent: fc.constantFrom(null, 0, 0.99, 3.5),
        acceptsUpi: fc.boolean(),
        excludedCategories: categories,
        rules: fc.array(rule, { maxLength: 4 }),
        monthlyTotalCap: fc.option(fc.nat(10_000), { nil: undefined, freq: 2 }),
        milestones: fc.array(milestone, { maxLength: 3 }),
    })
    .map((options) => buildTerms(options));

export const spendProfileArbitrary = fc
    .uniqueArray(
        fc.record({
            category,
            merchant: merchantName,
            merchantAmount: amount,
            upiAmount: amount,
            remainder: amount,
        }),
        { selector: (row) => row.category },
    )
    .map((rows): SpendProfile => ({
        monthlySpend: Object.fromEntries(
            rows.map((row) => [row.category, row.merchantAmount + row.upiAmount + row.remainder]),
        ),
        merchantSpend: rows.map((row) => ({
            category: row.category,
            merchant: row.merchant,
            amount: row.merchantAmount,
        })),
        upiSpend: Object.fromEntries(rows.map((row) => [row.category, row.upiAmount])),
    }));
