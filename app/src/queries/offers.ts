import {
    checkEligibilityEndpoint,
    getCriteriaEndpoint,
    type Standing,
} from "@seedhi/core/api/eligibility";
import { getLoanOfferInputsEndpoint, matchLoansEndpoint } from "@seedhi/core/api/loans";
import {
    getCardStandingsEndpoint,
    getIncomeEndpoint,
    getOffersEndpoint,
    saveIncomeEndpoint,
} from "@seedhi/core/api/offers";
import { useMemo } from "react";
import { useApiMutation, useApiQuery } from "./api";

/** The queries that depend on the user's income, age or pincode. */
export const ELIGIBILITY_ENDPOINTS = [
    getIncomeEndpoint,
    getOffersEndpoint,
    getCardStandingsEndpoint,
    checkEligibilityEndpoint,
    matchLoansEndpoint,
    getLoanOfferInputsEndpoint,
];

export function useIncomeOverview() {
    return useApiQuery(getIncomeEndpoint);
}

export function useSaveIncome() {
    return useApiMutation(saveIncomeEndpoint, { invalidates: ELIGIBILITY_ENDPOINTS });
}

export function useOffers(options: { staleTime?: number } = {}) {
    return useApiQuery(getOffersEndpoint, options);
}

/** The standing of each card that earns a badge, by card id. Empty for a guest. */
export function useCardStandings(): Map<string, Standing> {
    const groups = useApiQuery(getCardStandingsEndpoint).data?.groups;
    return useMemo(
        () =>
            new Map(
                groups?.flatMap(({ productIds, ...standing }) =>
                    productIds.map((id) => [id, standing] as const),
                ),
            ),
        [groups],
    );
}

export function useCardEligibility(productId: string) {
    return useApiQuery(checkEligibilityEndpoint, { params: { productId }, staleTime: 0 });
}

export function useCardCriteria(productId: string) {
    return useApiQuery(getCriteriaEndpoint, { params: { productId } });
}
