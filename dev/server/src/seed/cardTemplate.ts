import type { CardType } from "@seedhi/core/api/cards";
import type { SpendCategory } from "@seedhi/core/api/cardSpend";
import type { Merchant, Milestone } from "@seedhi/core/api/cardTerms";
import { buildMilestone, type TermsOptions } from "../testing/cardFixtures";

export type CardTier = "secured" | "entry" | "mid" | "premium" | "super_premium";

/** Returns one of `options`, always the same one for a card. */
export type PickOption = <Option>(...options: [Option, ...Option[]]) => Option;

/** A kind of card that several banks issue, each with its own numbers. */
export interface CardTemplate {
    names: [string, ...string[]];
    tier: CardTier;
    types: CardType[];
    buildOptions: (pickOption: PickOption) => TermsOptions;
}

export const STRICT_EXCLUSIONS: SpendCategory[] = [
    "fuel",
    "rent",
    "insurance",
    "education",
    "government",
    "wallet-loads",
    "emi",
];

export function listMerchants(category: SpendCategory, ...names: string[]): Merchant[] {
    return names.map((name) => ({ name, category }));
}

export function buildWelcomeGift(spendRupees: number, valueRupees: number): Milestone {
    return buildMilestone(spendRupees, valueRupees, {
        description: "Welcome voucher",
        monthCount: 3,
        recurrence: "once",
    });
}
