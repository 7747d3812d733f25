import type { CallEndpoint } from "@seedhi/core/api/endpoint";
import {
    cancelSubscriptionEndpoint,
    getSubscriptionEndpoint,
    purchaseSubscriptionEndpoint,
    restoreSubscriptionEndpoint,
    type Subscription,
    type SubscriptionPlan,
} from "@seedhi/core/api/subscription";
import { randomUUID } from "expo-crypto";

/** Each method resolves to the subscription as it then stands. */
export interface SubscriptionService {
    getStatus(): Promise<Subscription>;
    /** Buys or renews. If the result has an open `charge`, the user has yet to pay it. */
    purchase(plan: SubscriptionPlan): Promise<Subscription>;
    cancel(): Promise<Subscription>;
    /** Looks for a payment that has not been applied yet. */
    restore(): Promise<Subscription>;
}

export function createSubscriptionService(callEndpoint: CallEndpoint): SubscriptionService {
    return {
        getStatus: () => callEndpoint(getSubscriptionEndpoint),
        // A retry can use a new key, because the server reuses an open charge.
        purchase: (plan) =>
            callEndpoint(purchaseSubscriptionEndpoint, {
                body: { plan },
                idempotencyKey: randomUUID(),
            }),
        cancel: () => callEndpoint(cancelSubscriptionEndpoint),
        restore: () => callEndpoint(restoreSubscriptionEndpoint),
    };
}
