import AsyncStorage from "@react-native-async-storage/async-storage";
import type { SubscriptionService } from "@seedhi/app/src/services/subscriptionService";
import type { Charge } from "@seedhi/core/api/payments";
import type { Subscription } from "@seedhi/core/api/subscription";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import {
    evaluateSubscription,
    extendPeriodEnd,
    type SubscriptionPeriod,
} from "@seedhi/core/rules/subscription";
import { fixedPaidCharge } from "./memoryServer/payments";

const STORAGE_KEY = "local-subscription";

interface LocalState extends Pick<Subscription, "price" | "charge"> {
    period?: SubscriptionPeriod;
    /** The result of the next purchase. Only a paid charge starts a period. */
    nextCharge: Charge;
}

const INITIAL_STATE: LocalState = { price: 99_00, charge: null, nextCharge: fixedPaidCharge };

async function loadState(): Promise<LocalState> {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    return stored === null ? INITIAL_STATE : (JSON.parse(stored) as LocalState);
}

export async function updateLocalSubscription(changes: Partial<LocalState>): Promise<void> {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...(await loadState()), ...changes }));
}

async function getStatus(): Promise<Subscription> {
    const { period, price, charge } = await loadState();
    const externalId = period ? fixedPaidCharge.reference : null;
    return {
        ...evaluateSubscription(period, getIndianDate(new Date())),
        externalId,
        price,
        charge,
    };
}

/** A `SubscriptionService` that keeps its state on the device and applies the server's rules. */
export function createLocalSubscriptionService(): SubscriptionService {
    return {
        getStatus,
        restore: getStatus,
        async purchase() {
            const { period, nextCharge: charge } = await loadState();
            const periodEnd = extendPeriodEnd(period?.periodEnd, getIndianDate(new Date()));
            await updateLocalSubscription({
                charge,
                period: charge.status === "paid" ? { periodEnd, isCancelled: false } : period,
            });
            return getStatus();
        },
        async cancel() {
            const { period } = await loadState();
            await updateLocalSubscription({ period: period && { ...period, isCancelled: true } });
            return getStatus();
        },
    };
}
