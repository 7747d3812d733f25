import type { Offer } from "@seedhi/core/api/offers";
import type { RankedCard } from "../../queries/cards";

/** `card` is undefined for a loan. */
export type RankedOffer = Offer & { card?: RankedCard };

/** Attaches each item's card, in the order of `rankedCards`. An item with no card is dropped. */
export function joinRankedCards<Item extends { productId: string }>(
    items: Item[],
    rankedCards: RankedCard[],
) {
    const itemsById = new Map(items.map((item) => [item.productId, item]));
    return rankedCards.flatMap((card) => {
        const item = itemsById.get(card.id);
        return item ? [{ ...item, card }] : [];
    });
}

function getGroupIndex({ status, isSecured }: Offer): number {
    if (status === "pre_approved") return 0;
    return isSecured ? 2 : 1;
}

/** Pre-approved offers come first and secured cards last. Each group is ordered by yearly value. */
export function rankOffers(offers: Offer[], rankedCards: RankedCard[]): RankedOffer[] {
    const loanOffers = offers.filter(({ category }) => category !== "card");
    return [...loanOffers, ...joinRankedCards(offers, rankedCards)].sort(
        (a, b) => getGroupIndex(a) - getGroupIndex(b),
    );
}
