import {
    getCardEndpoint,
    listCardsEndpoint,
    listMerchantsEndpoint,
    rankCardsEndpoint,
    type CardSummary,
    type CardWorth,
} from "@seedhi/core/api/cards";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { DEFAULT_SPEND_PROFILE } from "@seedhi/core/rules/cards/presets";
import { useMutation, useQueries } from "@tanstack/react-query";
import { useMemo } from "react";
import { getQueryKey, useApiQuery } from "./api";
import { useRuntime } from "./runtime";
import { useSpendProfile } from "./spendProfile";

const CATALOGUE_STALE_MS = 5 * MINUTE_MS;

export type RankedCard = CardSummary & CardWorth;

function joinRanking(summaries: CardSummary[], ranking: CardWorth[]): RankedCard[] {
    const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
    return ranking.flatMap((worth) => {
        const summary = summariesById.get(worth.id);
        return summary ? { ...summary, ...worth } : [];
    });
}

/** Every card on offer, best first for the user's spend profile. The result suits `QueryView`. */
export function useRankedCards() {
    const { profile } = useSpendProfile();
    const catalogue = useApiQuery(listCardsEndpoint, { staleTime: CATALOGUE_STALE_MS });
    const ranking = useApiQuery(rankCardsEndpoint, {
        body: profile ?? DEFAULT_SPEND_PROFILE,
        enabled: profile !== undefined,
        staleTime: CATALOGUE_STALE_MS,
    });
    const data = useMemo(
        () =>
            catalogue.data && ranking.data && joinRanking(catalogue.data.cards, ranking.data.cards),
        [catalogue.data, ranking.data],
    );
    return {
        data,
        error: catalogue.error ?? ranking.error,
        refetch: () => Promise.all([catalogue.refetch(), ranking.refetch()]),
    };
}

export function useCard(cardId: string) {
    return useApiQuery(getCardEndpoint, { params: { id: cardId } });
}

/** `data` is undefined until every card has loaded. */
export function useCards(cardIds: string[]) {
    const { api } = useRuntime();
    return useQueries({
        queries: cardIds.map((id) => ({
            queryKey: getQueryKey(getCardEndpoint, { params: { id } }),
            queryFn: () => api.callEndpoint(getCardEndpoint, { params: { id } }),
        })),
        combine: (results) => {
            const cards = results.flatMap(({ data }) => data ?? []);
            return {
                data: cards.length === results.length ? cards : undefined,
                error: results.find(({ error }) => error)?.error ?? null,
                refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
            };
        },
    });
}

export function useMerchants() {
    return useApiQuery(listMerchantsEndpoint, { staleTime: CATALOGUE_STALE_MS });
}

export function useOpenIssuerPage() {
    const { services } = useRuntime();
    return useMutation({ mutationFn: (url: string) => services.openWebPage(url) });
}
