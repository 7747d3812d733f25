import { refreshChargeEndpoint, type Charge } from "@seedhi/core/api/payments";
import { parseDecimalRupees } from "@seedhi/core/rules/money";
import {
    getCharge,
    sendChargeEvent,
    type StoredCharge,
} from "@seedhi/dev-server/standIns/payments/charges";
import { assertEqual } from "../checks/assertEqual";
import type { Environment } from "../environment";
import type { SimulatedUser } from "./operation";
import { pollForValue } from "./retry";
import { deliverWebhooks } from "./webhooks";

const DECLINE_PROBABILITY = 0.2;
const LATE_COLLECTION_PROBABILITY = 0.5;
const MAX_LATE_COLLECTION_DELAY_MS = 1000;
const LOST_WEBHOOKS_PROBABILITY = 0.1;

/** Acts as the user on the payment page, and then as the payment partner that reports the result. */
export async function completeCheckout(
    environment: Environment,
    { call, random }: SimulatedUser,
    { id, checkoutUrl }: Charge,
): Promise<{ isDeclined: boolean }> {
    const { partners, report } = environment;
    await pollForValue(
        `the checkout URL of charge ${id}`,
        async () =>
            checkoutUrl ?? (await call(refreshChargeEndpoint, { params: { id } })).checkoutUrl,
    );

    const charge = getCharge(partners, id);
    const isDeclined = random.drawBoolean(DECLINE_PROBABILITY);
    charge.status = isDeclined ? "declined" : "paid";
    const statuses: StoredCharge["status"][] = ["processing", charge.status];

    // A late collection always has its webhook: the poll that would find it is 48 hours away.
    if (isDeclined && random.drawBoolean(LATE_COLLECTION_PROBABILITY)) {
        report.addToFigure("Faults: charges collected after a decline");
        await random.sleepUpTo(MAX_LATE_COLLECTION_DELAY_MS);
        charge.status = "paid";
        statuses.push("paid");
    } else if (random.drawBoolean(LOST_WEBHOOKS_PROBABILITY)) {
        report.addToFigure("Faults: webhooks lost", statuses.length);
        return { isDeclined };
    }

    const senders = statuses.map((status) => async () => {
        assertEqual("webhook status", await sendChargeEvent(partners, { ...charge, status }), 200);
    });
    await deliverWebhooks(environment, random, senders);
    return { isDeclined };
}

/** Throws unless the payment partner holds `charge` with the same status and amount. */
export function verifyCharge({ partners }: Environment, { id, status, amount }: Charge): void {
    const partnerCharge = getCharge(partners, id);
    const expectedStatus = partnerCharge.status === "declined" ? "failed" : partnerCharge.status;
    assertEqual(`status of charge ${id}`, status, expectedStatus);
    assertEqual(`amount of charge ${id}`, amount, parseDecimalRupees(partnerCharge.amount));
}
