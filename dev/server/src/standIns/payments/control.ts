import type { FastifyInstance } from "fastify";
import type { StandInEnvironment } from "../standIn";
import { getCharge, openChargeStore, sendChargeEvent, type StoredCharge } from "./charges";

const CONTROL_PATH = "/payments/control/charges";

interface ChargeControl {
    status: StoredCharge["status"];
    /** Decimal rupees, to report an amount other than the requested one. */
    amount?: string;
    /** False simulates a lost event. */
    sendsEvent?: boolean;
    /** False sends the event and leaves the charge as it is: an outdated or wrong event. */
    updatesCharge?: boolean;
}

export function registerControlRoutes(
    server: FastifyInstance,
    environment: StandInEnvironment,
): void {
    server.get(CONTROL_PATH, () =>
        [...openChargeStore(environment).keys()].map((id) => getCharge(environment, id)),
    );

    server.post<{ Params: { id: string }; Body: ChargeControl }>(
        `${CONTROL_PATH}/:id`,
        async ({ params, body }) => {
            const charge = getCharge(environment, params.id);
            const {
                status,
                amount = charge.amount,
                sendsEvent = true,
                updatesCharge = true,
            } = body;
            if (updatesCharge) Object.assign(charge, { status, amount });
            return {
                eventStatus: sendsEvent
                    ? await sendChargeEvent(environment, { ...charge, status, amount })
                    : null,
            };
        },
    );
}

/** Sets a charge's status on a running stand-in server, and waits for its event's delivery. */
export async function controlCharge(
    standInUrl: string,
    chargeId: string,
    control: ChargeControl,
): Promise<void> {
    const response = await fetch(`${standInUrl}${CONTROL_PATH}/${chargeId}`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(control),
    });
    const text = await response.text();
    if (!response.ok)
        throw new Error(`Control of charge ${chargeId} returned HTTP ${response.status}: ${text}`);
}
