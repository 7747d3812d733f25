import { getAccountEndpoint, saveProfileEndpoint } from "@seedhi/core/api/profile";
import { getScoreEndpoint } from "@seedhi/core/api/score";
import { useQuery } from "@tanstack/react-query";
import type * as z from "zod";
import { ONBOARDING_DRAFT_KEY } from "../services/sessionStore";
import { useApiMutation, useApiQuery } from "./api";
import { ELIGIBILITY_ENDPOINTS } from "./offers";
import { useRuntime } from "./runtime";

export type ProfileFormValues = z.input<typeof saveProfileEndpoint.body>;

export function useAccount() {
    return useApiQuery(getAccountEndpoint, { isCachedOffline: true });
}

export function useSaveProfile() {
    const { services, sessionStore } = useRuntime();
    return useApiMutation(saveProfileEndpoint, {
        invalidates: [getAccountEndpoint, getScoreEndpoint, ...ELIGIBILITY_ENDPOINTS],
        async onSuccess() {
            await services.secureStore.removeItem(ONBOARDING_DRAFT_KEY);
            await sessionStore.updateSession({ step: "complete" });
        },
    });
}

/** The draft holds a PAN, so it lives in the secure store, and only until onboarding ends. */
export function useOnboardingDraft() {
    const { secureStore } = useRuntime().services;
    const draftQuery = useQuery({
        queryKey: [ONBOARDING_DRAFT_KEY],
        queryFn: async () =>
            JSON.parse(
                (await secureStore.getItem(ONBOARDING_DRAFT_KEY)) ?? "{}",
            ) as Partial<ProfileFormValues>,
        gcTime: 0,
    });

    // Consent is not saved: its checkbox never starts ticked.
    function saveDraft({ bureauConsent, ...draft }: Partial<ProfileFormValues>): void {
        void secureStore.setItem(ONBOARDING_DRAFT_KEY, JSON.stringify(draft));
    }
    return { draftQuery, saveDraft };
}
