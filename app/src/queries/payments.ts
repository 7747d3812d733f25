import { ApiError } from "@seedhi/core/api/errors";
import {
    getAvailabilityEndpoint,
    isChargeOpen,
    refreshChargeEndpoint,
    type Charge,
} from "@seedhi/core/api/payments";
import { MINUTE_MS, SECOND_MS } from "@seedhi/core/rules/calendar";
import { useMutation } from "@tanstack/react-query";
import { useApiQuery } from "./api";
import { useRuntime } from "./runtime";

/** True only once the server has said that the feature's partners are not configured. */
export function useIsUnavailable(feature: "payments" | "bills" | "invest"): boolean {
    return (
        useApiQuery(getAvailabilityEndpoint, { isCachedOffline: true }).data?.[feature] === false
    );
}

/** A `refetchInterval`: a twentieth of the time since the last change, from 1 to 60 seconds. */
export function getChargePollInterval(unsettledCharges: Charge[]): number | false {
    if (unsettledCharges.length === 0) return false;
    const ageMs =
        Date.now() - Math.max(...unsettledCharges.map(({ updatedAt }) => Date.parse(updatedAt)));
    return Math.min(Math.max(Math.floor(ageMs / 20 / SECOND_MS), 1) * SECOND_MS, MINUTE_MS);
}

/** Opens a charge's payment page. On return it has the server check the result, and refetches. */
export function useCheckout() {
    const { api, queryClient, services } = useRuntime();

    async function runCheckout(charge: Charge): Promise<Charge> {
        const refreshCharge = () =>
            api.callEndpoint(refreshChargeEndpoint, { params: { id: charge.id } });
        const current = charge.checkoutUrl === null ? await refreshCharge() : charge;
        if (!isChargeOpen(current)) return current;
        if (current.checkoutUrl === null) throw new ApiError("checkout_unavailable");

        await services.paymentPage.openCheckout(current.checkoutUrl);
        return refreshCharge();
    }

    return useMutation({
        mutationFn: runCheckout,
        onSettled: () => void queryClient.invalidateQueries(),
    });
}
