import type { Environment } from "../environment";
import type { Random } from "../random";
import { retryRequest } from "./retry";

const REPEAT_PROBABILITY = 0.4;
const MAX_DELIVERY_DELAY_MS = 1500;

/**
 * Delivers each webhook after its own random delay, which reorders them, and some of them twice.
 * Like a real partner, it retries until the API acknowledges. A sender throws when it does not.
 */
export async function deliverWebhooks(
    { report }: Environment,
    random: Random,
    senders: (() => Promise<void>)[],
): Promise<void> {
    const repeatedSenders = senders.filter(() => random.drawBoolean(REPEAT_PROBABILITY));
    report.addToFigure("Faults: webhooks repeated", repeatedSenders.length);

    let latestIndex = 0;
    await Promise.all(
        [...senders, ...repeatedSenders].map(async (sendWebhook) => {
            await random.sleepUpTo(MAX_DELIVERY_DELAY_MS);
            await retryRequest(sendWebhook, () => true);

            const index = senders.indexOf(sendWebhook);
            if (index < latestIndex) report.addToFigure("Faults: webhooks out of order");
            latestIndex = Math.max(latestIndex, index);
        }),
    );
}
