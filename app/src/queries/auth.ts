import {
    confirmIdentityEndpoint,
    detachPhoneEndpoint,
    requestOtpEndpoint,
    signOutEndpoint,
    verifyOtpEndpoint,
} from "@seedhi/core/api/auth";
import { useMutation } from "@tanstack/react-query";
import { useApiMutation } from "./api";
import { useRuntime } from "./runtime";

export function useRequestOtp() {
    return useApiMutation(requestOtpEndpoint);
}

export function useVerifyOtp() {
    return useApiMutation(verifyOtpEndpoint, { onSuccess: useRuntime().sessionStore.startSession });
}

export function useConfirmIdentity() {
    const { updateSession } = useRuntime().sessionStore;
    return useApiMutation(confirmIdentityEndpoint, {
        onSuccess: () => updateSession({ step: "complete" }),
    });
}

export function useDetachPhone() {
    return useApiMutation(detachPhoneEndpoint, {
        onSuccess: useRuntime().sessionStore.startSession,
    });
}

/** Wipes the device even when the server cannot be told. */
export function useSignOut() {
    const { api, sessionStore } = useRuntime();
    return useMutation({
        mutationFn: () => api.callEndpoint(signOutEndpoint),
        onSettled: () => sessionStore.endSession(),
    });
}
