import { buildMilestone, buildRule } from "../testing/cardFixtures";
import {
    buildWelcomeGift,
    listMerchants,
    STRICT_EXCLUSIONS,
    type CardTemplate,
} from "./cardTemplate";

export const travelCardTemplates: CardTemplate[] = [
    {
        names: ["Voyager", "Miles", "Udaan", "Compass"],
        tier: "premium",
        types: ["travel"],
        buildOptions: (pickOption) => ({
            fee: pickOption(2999, 4999, 3500),
            waiverSpend: pickOption(6_00_000, 8_00_000, 12_00_000),
            basePercent: pickOption(1, 1.5, 2),
            forexMarkupPercent: pickOption(2, 1.5, 3),
            excludedCategories: STRICT_EXCLUSIONS,
            unit: { name: "Air Miles", value: 50 },
            rules: [
                buildRule(pickOption(4, 5, 3), {
                    categories: ["travel"],
                    capRupees: 5000,
                    earnsBasePastCap: true,
                }),
            ],
            milestones: [
                buildWelcomeGift(50_000, 2500),
                buildMilestone(3_00_000, 2500, { description: "5,000 bonus Air Miles" }),
                buildMilestone(7_50_000, 5000, { description: "10,000 bonus Air Miles" }),
            ],
            benefits: {
                domesticLounge: { yearlyVisitCount: pickOption(8, 12), requiresSpend: false },
                internationalLounge: { yearlyVisitCount: pickOption(4, 6), requiresSpend: false },
                perks: ["fuel_surcharge", "insurance"],
            },
        }),
    },
    {
        names: ["Globe", "Borderless", "Passport", "Videsh"],
        tier: "mid",
        types: ["travel"],
        buildOptions: (pickOption) => ({
            fee: pickOption(0, 999, 1499),
            basePercent: pickOption(1, 1.2, 0.8),
            forexMarkupPercent: pickOption(0, 0, 0.99),
            excludedCategories: STRICT_EXCLUSIONS,
            unit: { name: "Travel Coins", value: 20 },
            rules: [
                buildRule(pickOption(4, 6), {
                    merchants: listMerchants("travel", "MakeMyTrip", "Cleartrip"),
                    capRupees: 2000,
                }),
            ],
            benefits: { domesticLounge: { yearlyVisitCount: 4, requiresSpend: true } },
        }),
    },
    {
        names: ["Summit", "Reserve", "Shikhar", "Signature Metal"],
        tier: "super_premium",
        types: ["travel"],
        buildOptions: (pickOption) => ({
            fee: pickOption(10_000, 12_500),
            waiverSpend: pickOption(8_00_000, 10_00_000, 15_00_000),
            basePercent: pickOption(3, 2.5, 2.75),
            yearlyInterestPercent: pickOption(23.88, 36),
            forexMarkupPercent: pickOption(2, 1.5),
            excludedCategories: STRICT_EXCLUSIONS,
            unit: { name: "Reward Points", value: 100 },
            rules: [
                buildRule(1, { categories: ["utilities"] }),
                buildRule(6, { label: "Weekend dining", capRupees: 2000 }),
            ],
            milestones: [
                buildWelcomeGift(1_50_000, 10_000),
                buildMilestone(4_00_000, 5000, { description: "Hotel voucher", monthCount: 3 }),
            ],
            benefits: {
                domesticLounge: { yearlyVisitCount: null, requiresSpend: false },
                internationalLounge: { yearlyVisitCount: null, requiresSpend: false },
                perks: ["fuel_surcharge", "golf", "insurance", "concierge"],
            },
        }),
    },
    {
        names: ["Select", "Aura", "Prime", "Utsav"],
        tier: "premium",
        types: ["travel"],
        buildOptions: (pickOption) => ({
            fee: pickOption(1499, 2499),
            waiverSpend: pickOption(2_50_000, 3_00_000, 4_00_000),
            basePercent: pickOption(0.5, 0.75),
            unit: { name: "Reward Points", value: 25 },
            rules: [
                buildRule(pickOption(2.5, 3.75), {
                    categories: ["dining", "travel", "entertainment", "international"],
                    capRupees: 1250,
                }),
            ],
            milestones: [
                buildWelcomeGift(15_000, 1500),
                buildMilestone(pickOption(2_50_000, 5_00_000), 3000),
            ],
            benefits: {
                domesticLounge: { yearlyVisitCount: 8, requiresSpend: true },
                perks: ["fuel_surcharge", "dining", "movies"],
            },
        }),
    },
];
