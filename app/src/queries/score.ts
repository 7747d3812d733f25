import { grantConsentEndpoint, listConsentsEndpoint } from "@seedhi/core/api/consents";
import {
    answerChallengeEndpoint,
    getFactorEvidenceEndpoint,
    getScoreEndpoint,
    refreshScoreEndpoint,
    type BureauScore,
    type ScoreOverview,
} from "@seedhi/core/api/score";
import { useEffect, useRef } from "react";
import { useApiMutation, useApiQuery } from "./api";
import { useRuntime } from "./runtime";

const PENDING_POLL_INTERVAL_MS = 1000;
const UNAVAILABLE_POLL_INTERVAL_MS = 30_000;

/** In a fixed order, whichever bureau leads. */
export function listBureauScores(overview: ScoreOverview): BureauScore[] {
    return [overview, ...overview.otherBureaus].sort((a, b) => (a.bureau < b.bureau ? -1 : 1));
}

function getPollInterval(overview: ScoreOverview | undefined): number | false {
    const outcomes = overview ? listBureauScores(overview).map(({ outcome }) => outcome) : [];
    if (outcomes.includes("pending")) return PENDING_POLL_INTERVAL_MS;
    return outcomes.includes("unavailable") && UNAVAILABLE_POLL_INTERVAL_MS;
}

export function useScore() {
    return useApiQuery(getScoreEndpoint, {
        isCachedOffline: true,
        refetchInterval: ({ state }) => getPollInterval(state.data),
    });
}

/** Insights, offers and alerts all derive from the latest reports, so a new one refetches them. */
export function useRefetchOnNewReport(): void {
    const { queryClient } = useRuntime();
    const { data } = useScore();
    const signature =
        data &&
        listBureauScores(data)
            .map(({ outcome, snapshotId }) => `${outcome}:${snapshotId}`)
            .join();
    const previousSignature = useRef(signature);

    useEffect(() => {
        if (previousSignature.current !== undefined && previousSignature.current !== signature) {
            void queryClient.invalidateQueries({
                predicate: ({ queryKey }) => queryKey[0] !== getScoreEndpoint.path,
            });
        }
        previousSignature.current = signature;
    }, [queryClient, signature]);
}

export function useFactorEvidence(snapshotId: string) {
    return useApiQuery(getFactorEvidenceEndpoint, {
        params: { id: snapshotId },
        staleTime: Infinity,
    });
}

export function useRefreshScore() {
    return useApiMutation(refreshScoreEndpoint, { invalidates: [getScoreEndpoint] });
}

export function useAnswerChallenge() {
    return useApiMutation(answerChallengeEndpoint, { invalidates: [getScoreEndpoint] });
}

export function useGrantConsent() {
    return useApiMutation(grantConsentEndpoint, {
        invalidates: [getScoreEndpoint, listConsentsEndpoint],
    });
}
