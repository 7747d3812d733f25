import { randomUUID } from "node:crypto";
import type { Charge } from "@seedhi/core/api/payments";
import { purchaseSubscriptionEndpoint } from "@seedhi/core/api/subscription";
import { controlCharge } from "../standIns/payments/control";
import type { SignedInUser } from "./apiClient";

/** Starts a purchase of the Health Report and returns its unpaid charge. */
export async function startPurchase(
    user: SignedInUser,
    idempotencyKey: string = randomUUID(),
): Promise<Charge> {
    const { charge } = await user.call(purchaseSubscriptionEndpoint, {
        idempotencyKey,
        body: { plan: "health_report" },
    });
    if (!charge) throw new Error("The purchase response has no charge");
    return charge;
}

/** Buys and pays for one period. `user` must already have a credit report. */
export async function subscribeUser(
    { standInUrl }: { standInUrl: string },
    user: SignedInUser,
): Promise<Charge> {
    const charge = await startPurchase(user);
    await controlCharge(standInUrl, charge.id, { status: "paid" });
    return charge;
}
