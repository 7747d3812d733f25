import type { CardType } from "@seedhi/core/api/cards";
import { addGst, convertRupeesToPaise } from "@seedhi/core/rules/money";
import type { RankedCard } from "../../../queries/cards";

/** Annual fees before GST, as issuers advertise them. */
export const FEE_LIMITS = [500, 1000, 5000].map(convertRupeesToPaise);
export const CARD_ORDERS = ["yearly", "firstYear", "fee"] as const;

export interface CardFilters {
    /** A card must have every one of these types. */
    types: CardType[];
    feeLimit: number | "lifetimeFree" | null;
    issuerIds: string[];
    isPreQualifiedOnly: boolean;
    order: (typeof CARD_ORDERS)[number];
}

export const DEFAULT_FILTERS: CardFilters = {
    types: [],
    feeLimit: null,
    issuerIds: [],
    isPreQualifiedOnly: false,
    order: "yearly",
};

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function countFilters({ types, feeLimit, issuerIds }: CardFilters): number {
    return types.length + issuerIds.length + (feeLimit === null ? 0 : 1);
}

function isWithinFeeLimit(card: RankedCard, feeLimit: CardFilters["feeLimit"]): boolean {
    if (feeLimit === null) return true;
    return feeLimit === "lifetimeFree"
        ? card.isLifetimeFree
        : card.annualFeeWithGst <= addGst(feeLimit);
}

/** `cards` must be in the `yearly` order, which also breaks ties in the other orders. */
export function filterCards(
    cards: RankedCard[],
    filters: CardFilters,
    isPreQualified: (cardId: string) => boolean,
): RankedCard[] {
    const { types, feeLimit, issuerIds, isPreQualifiedOnly, order } = filters;
    const matches = cards.filter(
        (card) =>
            types.every((type) => card.types.includes(type)) &&
            isWithinFeeLimit(card, feeLimit) &&
            (issuerIds.length === 0 || issuerIds.includes(card.issuerId)) &&
            (!isPreQualifiedOnly || isPreQualified(card.id)),
    );
    if (order === "firstYear")
        matches.sort((left, right) => right.netFirstYear - left.netFirstYear);
    if (order === "fee")
        matches.sort((left, right) => left.annualFeeWithGst - right.annualFeeWithGst);
    return matches;
}

export function listIssuers(cards: RankedCard[]): { id: string; name: string }[] {
    const namesById = new Map(cards.map(({ issuerId, issuerName }) => [issuerId, issuerName]));
    return [...namesById]
        .map(([id, name]) => ({ id, name }))
        .sort((left, right) => (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1));
}
