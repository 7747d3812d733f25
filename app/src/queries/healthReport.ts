import type { Bureau } from "@seedhi/core/api/creditReport";
import { getHealthReportEndpoint } from "@seedhi/core/api/healthReport";
import { isChargeOpen } from "@seedhi/core/api/payments";
import type { Subscription } from "@seedhi/core/api/subscription";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import type { SubscriptionService } from "../services/subscriptionService";
import { useApiQuery } from "./api";
import { getChargePollInterval } from "./payments";
import { useRuntime } from "./runtime";
import { useIsSignedIn } from "./session";

const SUBSCRIPTION_QUERY_KEY = ["subscription"];

function useSubscriptionService(): SubscriptionService {
    const { services, api } = useRuntime();
    return services.createSubscriptionService(api.callEndpoint);
}

export function useSubscription() {
    const service = useSubscriptionService();
    return useQuery({
        queryKey: SUBSCRIPTION_QUERY_KEY,
        queryFn: () => service.getStatus(),
        enabled: useIsSignedIn(),
        refetchInterval: ({ state }) => {
            const charge = state.data?.charge;
            return getChargePollInterval(charge && isChargeOpen(charge) ? [charge] : []);
        },
    });
}

function useSubscriptionMutation(
    changeSubscription: (service: SubscriptionService) => Promise<Subscription>,
) {
    const service = useSubscriptionService();
    const { queryClient } = useRuntime();
    return useMutation({
        mutationFn: () => changeSubscription(service),
        onSuccess: (subscription) => queryClient.setQueryData(SUBSCRIPTION_QUERY_KEY, subscription),
        // The report, the alerts and the payment history all depend on the subscription.
        onSettled: () => void queryClient.invalidateQueries(),
    });
}

export function usePurchaseSubscription() {
    return useSubscriptionMutation((service) => service.purchase("health_report"));
}

export function useCancelSubscription() {
    return useSubscriptionMutation((service) => service.cancel());
}

export function useRestoreSubscription() {
    return useSubscriptionMutation((service) => service.restore());
}

export function useHealthReport(bureau: Bureau | undefined) {
    return useApiQuery(getHealthReportEndpoint, {
        query: { bureau },
        placeholderData: keepPreviousData,
    });
}
