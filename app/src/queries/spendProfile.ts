import { spendProfileSchema, type SpendProfile } from "@seedhi/core/api/cardSpend";
import { DEFAULT_SPEND_PROFILE } from "@seedhi/core/rules/cards/presets";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { Runtime } from "../services/runtime";
import { useRuntime } from "./runtime";
import { useIsSignedIn } from "./session";

const STORAGE_KEY = "spend-profile";
const USER_QUERY_KEY = [STORAGE_KEY, "user"];
// A guest has no encrypted storage, so a guest's profile lives only in the query cache.
const GUEST_QUERY_KEY = [STORAGE_KEY, "guest"];

function writeProfile({ sessionStore }: Runtime, profile: SpendProfile): Promise<void> {
    const json = JSON.stringify(spendProfileSchema.encode(profile));
    return sessionStore.openUserStorage().setItem(STORAGE_KEY, json);
}

/** A user with no stored profile keeps the one that they entered before signing in. */
async function readProfile(runtime: Runtime): Promise<SpendProfile | null> {
    const json = await runtime.sessionStore.openUserStorage().getItem(STORAGE_KEY);
    if (json !== null) return spendProfileSchema.parse(JSON.parse(json));

    const guestProfile = runtime.queryClient.getQueryData<SpendProfile | null>(GUEST_QUERY_KEY);
    if (guestProfile) await writeProfile(runtime, guestProfile);
    return guestProfile ?? null;
}

/** `profile` is undefined while storage is being read, and the default preset until one is saved. */
export function useSpendProfile(): { profile: SpendProfile | undefined; isDefault: boolean } {
    const runtime = useRuntime();
    const isSignedIn = useIsSignedIn();
    const { data, isPending } = useQuery({
        queryKey: isSignedIn ? USER_QUERY_KEY : GUEST_QUERY_KEY,
        queryFn: () => (isSignedIn ? readProfile(runtime) : null),
        staleTime: "static",
        gcTime: Infinity,
    });
    return { profile: isPending ? undefined : (data ?? DEFAULT_SPEND_PROFILE), isDefault: !data };
}

export function useSaveSpendProfile() {
    const runtime = useRuntime();
    const isSignedIn = useIsSignedIn();
    return useMutation({
        mutationFn: async (profile: SpendProfile) => {
            if (isSignedIn) await writeProfile(runtime, profile);
            runtime.queryClient.setQueryData(
                isSignedIn ? USER_QUERY_KEY : GUEST_QUERY_KEY,
                profile,
            );
        },
    });
}
