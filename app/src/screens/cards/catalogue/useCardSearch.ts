import { useDeferredValue, useMemo } from "react";
import type { RankedCard } from "../../../queries/cards";
import { createCardSearch } from "./cardSearch";

export function useCardSearch(cards: RankedCard[] | undefined, query: string): RankedCard[] {
    const searchCards = useMemo(() => createCardSearch(cards ?? []), [cards]);
    const deferredQuery = useDeferredValue(query);
    return useMemo(() => searchCards(deferredQuery), [searchCards, deferredQuery]);
}
