import {
    getLegalInfoEndpoint,
    listDevicesEndpoint,
    saveLanguageEndpoint,
    signOutAllDevicesEndpoint,
    signOutDeviceEndpoint,
} from "@seedhi/core/api/privacy";
import { getAccountEndpoint } from "@seedhi/core/api/profile";
import { useEffect } from "react";
import { useIsOnline } from "../utils/useIsOnline";
import { useAccount } from "./account";
import { useApiMutation, useApiQuery } from "./api";
import { usePreferences } from "./preferences";
import { useRuntime } from "./runtime";

export function useLegalInfo() {
    return useApiQuery(getLegalInfoEndpoint);
}

/** Sends the interface language to the server whenever the account's language differs from it. */
export function useLanguageSync(): void {
    const { language } = usePreferences();
    const accountLanguage = useAccount().data?.language;
    const isOnline = useIsOnline();
    const { mutate: saveLanguage } = useApiMutation(saveLanguageEndpoint, {
        invalidates: [getAccountEndpoint],
    });

    useEffect(() => {
        const isOutdated = accountLanguage !== undefined && accountLanguage !== language;
        if (isOnline && isOutdated) saveLanguage({ body: { language } });
    }, [accountLanguage, isOnline, language, saveLanguage]);
}

export function useDevices() {
    return useApiQuery(listDevicesEndpoint, { staleTime: 0 });
}

export function useSignOutDevice() {
    return useApiMutation(signOutDeviceEndpoint, { invalidates: [listDevicesEndpoint] });
}

export function useSignOutAllDevices() {
    const { sessionStore } = useRuntime();
    return useApiMutation(signOutAllDevicesEndpoint, {
        onSuccess: () => sessionStore.endSession(),
    });
}
