import { buildMilestone, buildRule } from "../testing/cardFixtures";
import {
    buildWelcomeGift,
    listMerchants,
    STRICT_EXCLUSIONS,
    type CardTemplate,
} from "./cardTemplate";

const REWARD_POINTS = { name: "Reward Points", value: 25 };

export const everydayCardTemplates: CardTemplate[] = [
    {
        names: ["Clickback", "Cashback Plus", "Cart", "Online Max"],
        tier: "mid",
        types: ["cashback"],
        buildOptions: (pickOption) => ({
            fee: pickOption(999, 750, 1000),
            waiverSpend: pickOption(2_00_000, 3_00_000, 3_50_000),
            basePercent: pickOption(1, 0.75, 0.5),
            excludedCategories: STRICT_EXCLUSIONS,
            rules: [
                buildRule(pickOption(5, 4, 3.5), {
                    categories: ["online"],
                    capRupees: pickOption(1500, 500, 250),
                }),
            ],
            milestones: [buildWelcomeGift(10_000, pickOption(500, 750))],
        }),
    },
    {
        names: ["Scan RuPay", "UPI One", "Tap RuPay", "Kirana RuPay"],
        tier: "entry",
        types: ["cashback", "upi"],
        buildOptions: (pickOption) => ({
            fee: pickOption(0, 0, 299),
            waiverSpend: 50_000,
            basePercent: pickOption(0.5, 0.75, 1),
            rules: [
                buildRule(pickOption(2, 1.5, 3), {
                    upiCategories: [
                        "online",
                        "groceries",
                        "dining",
                        "travel",
                        "utilities",
                        "entertainment",
                        "other",
                    ],
                    capRupees: pickOption(500, 300, 200),
                }),
            ],
        }),
    },
    {
        names: ["First Step", "Foundation", "Deposit Plus", "Shuruaat"],
        tier: "secured",
        types: ["secured"],
        buildOptions: (pickOption) => ({
            basePercent: pickOption(0.5, 0.25, 0.75),
            yearlyInterestPercent: pickOption(30, 36),
            forexMarkupPercent: pickOption(0, 2.5, 3.5),
            unit: REWARD_POINTS,
            rules: [buildRule(1, { categories: [pickOption("online", "groceries", "dining")] })],
        }),
    },
    {
        names: ["Tiffin", "Zaika", "Table", "Night Out"],
        tier: "mid",
        types: ["cashback", "travel"],
        buildOptions: (pickOption) => ({
            fee: pickOption(500, 999),
            waiverSpend: pickOption(1_50_000, 2_00_000, 3_00_000),
            excludedCategories: STRICT_EXCLUSIONS,
            rules: [
                buildRule(pickOption(10, 8), {
                    merchants: [
                        ...listMerchants("dining", "Swiggy", "Zomato"),
                        ...listMerchants("entertainment", "BookMyShow"),
                    ],
                    capRupees: 1000,
                    capGroup: "dining",
                }),
                buildRule(pickOption(4, 3, 5), {
                    categories: ["dining", "entertainment"],
                    capRupees: 1000,
                    capGroup: "dining",
                }),
            ],
            benefits: { perks: ["dining", "movies"] },
        }),
    },
    {
        names: ["Highway", "Full Tank", "Drive", "Safar RuPay"],
        tier: "entry",
        types: ["upi"],
        buildOptions: (pickOption) => ({
            fee: pickOption(499, 199),
            waiverSpend: pickOption(50_000, 1_00_000),
            basePercent: pickOption(0.25, 0.5),
            excludedCategories: ["rent", "wallet-loads", "emi"],
            unit: REWARD_POINTS,
            rules: [
                buildRule(pickOption(4, 5), {
                    merchants: listMerchants("fuel", pickOption("IndianOil", "HPCL", "BPCL")),
                    capRupees: pickOption(250, 300),
                    earnsBasePastCap: true,
                }),
                buildRule(pickOption(1.25, 2, 2.5), { categories: ["groceries"], capRupees: 200 }),
            ],
        }),
    },
    {
        names: ["Simple", "Everyday", "Flat", "Saral"],
        tier: "entry",
        types: ["cashback"],
        buildOptions: (pickOption) => ({
            basePercent: pickOption(1, 1.25, 1.5, 1.1),
            monthlyTotalCap: pickOption(500, 750, 1000),
            rules: [buildRule(pickOption(0.5, 0.25), { categories: ["utilities", "insurance"] })],
        }),
    },
    {
        names: ["Ghar", "Household", "Basket", "Parivaar"],
        tier: "mid",
        types: ["cashback", "upi"],
        buildOptions: (pickOption) => ({
            fee: pickOption(499, 750),
            waiverSpend: pickOption(1_50_000, 2_50_000, 3_00_000),
            basePercent: pickOption(0.5, 0.75),
            rules: [
                buildRule(pickOption(5, 4, 3), {
                    categories: ["groceries", "utilities"],
                    capRupees: pickOption(300, 500, 750),
                    earnsBasePastCap: true,
                }),
            ],
            milestones: [
                buildMilestone(pickOption(60_000, 75_000, 1_00_000), 500, {
                    description: "Grocery voucher",
                    monthCount: 3,
                }),
            ],
        }),
    },
    {
        names: ["Bazaar", "Shopper", "Wishlist", "Style"],
        tier: "entry",
        types: ["cashback"],
        buildOptions: (pickOption) => ({
            fee: pickOption(0, 500),
            waiverSpend: pickOption(2_00_000, 3_50_000),
            basePercent: pickOption(1, 0.8),
            excludedCategories: STRICT_EXCLUSIONS,
            rules: [
                buildRule(pickOption(5, 7.5), {
                    merchants: listMerchants(
                        "online",
                        pickOption("Amazon", "Flipkart"),
                        pickOption("Myntra", "Nykaa"),
                    ),
                    capRupees: 4000,
                    monthCount: 3,
                }),
                buildRule(4, {
                    merchants: [
                        ...listMerchants("groceries", pickOption("BigBasket", "Blinkit", "Zepto")),
                        ...listMerchants("travel", "Uber"),
                    ],
                    capRupees: 400,
                }),
            ],
            milestones: [buildWelcomeGift(1000, 250)],
        }),
    },
    {
        names: ["Secure RuPay", "Builder RuPay", "Neev RuPay"],
        tier: "secured",
        types: ["cashback", "upi", "secured"],
        buildOptions: (pickOption) => ({
            joiningFee: pickOption(0, 199),
            basePercent: pickOption(0.5, 1, 0.8),
            yearlyInterestPercent: 36,
            monthlyTotalCap: pickOption(200, 500),
        }),
    },
];
