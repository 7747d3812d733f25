import type { CardType } from "@seedhi/core/api/cards";
import { addGst, convertRupeesToPaise } from "@seedhi/core/rules/money";
import type { RankedCard } from "../../../queries/cards";

/** Annual fees before GST, as issuers advertise them. */
export const FEE_LIMITS = [500, 1000, 5000].map(convertRupeesToPaise);
export const CARD_ORDERS = ["yearly", "firstYear", "fee"] as const;

interface Issuer {
    id: string;
    name: string;
    cardCount: number;
}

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

/** Returns the issuers with the most cards first. */
export function listIssuers(cards: RankedCard[]): Issuer[] {
    const issuers = new Map<string, Issuer>();
    for (const { issuerId: id, issuerName: name } of cards)
        issuers.set(id, { id, name, cardCount: (issuers.get(id)?.cardCount ?? 0) + 1 });
    return [...issuers.values()].sort(
        (left, right) => right.cardCount - left.cardCount || (left.id < right.id ? -1 : 1),
    );
}
