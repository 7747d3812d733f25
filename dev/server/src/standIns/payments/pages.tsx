import { formatRupees, parseDecimalRupees } from "@seedhi/core/rules/money";
import type { FastifyInstance, FastifyReply } from "fastify";
import * as z from "zod";
import { sendPage } from "../sendPage";
import type { StandInEnvironment } from "../standIn";
import { getCharge, openChargeStore, sendChargeEvent, type StoredCharge } from "./charges";

const LISTED_CHARGE_COUNT = 50;

// The browser preview opens the page as a popup. A phone's in-app browser follows the link.
const RETURN_SCRIPT =
    "if (window.opener) window.close(); else location.replace(document.links[0].href)";

type Status = StoredCharge["status"];

const PAY_ACTIONS = [
    { label: "Pay", status: "paid" },
    { label: "Decline", status: "declined" },
    { label: "Leave pending", status: "processing" },
] as const;

const ACTIONS: Record<Status, readonly { label: string; status: Status }[]> = {
    created: PAY_ACTIONS,
    processing: PAY_ACTIONS,
    paid: [{ label: "Refund", status: "refunded" }],
    declined: [{ label: "Collect late", status: "paid" }],
    expired: [],
    refunded: [],
};

function formatAmount(charge: StoredCharge): string {
    return formatRupees(parseDecimalRupees(charge.amount));
}

function renderActions(charge: StoredCharge) {
    return (
        <form method="post">
            <input type="hidden" name="id" value={charge.id} />
            {ACTIONS[charge.status].map(({ label, status }) => (
                <button key={status} name="status" value={status}>
                    {label}
                </button>
            ))}
        </form>
    );
}

function sendCheckoutPage(reply: FastifyReply, charge: StoredCharge, isFinished: boolean) {
    return sendPage(
        reply,
        "Test payment page",
        <>
            <p>This page stands in for the payment partner. No money moves.</p>
            <h2>{formatAmount(charge)}</h2>
            <p>
                {charge.description} · {charge.reference} · {charge.status}
            </p>
            {!isFinished && renderActions(charge)}
            <p>
                <a href={charge.returnUrl}>Return to Seedhi</a>
            </p>
            {isFinished && <script>{RETURN_SCRIPT}</script>}
        </>,
    );
}

export function registerPages(server: FastifyInstance, environment: StandInEnvironment): void {
    async function applyAction(form: unknown): Promise<StoredCharge> {
        const { id, status } = z.object({ id: z.string(), status: z.string() }).parse(form);
        const charge = getCharge(environment, id);
        const action = ACTIONS[charge.status].find((candidate) => candidate.status === status);
        if (action) {
            charge.status = action.status;
            await sendChargeEvent(environment, charge);
        }
        return charge;
    }

    server.get<{ Params: { id: string } }>("/payments/checkout/:id", ({ params }, reply) =>
        sendCheckoutPage(reply, getCharge(environment, params.id), false),
    );
    server.post("/payments/checkout/:id", async ({ body }, reply) =>
        sendCheckoutPage(reply, await applyAction(body), true),
    );

    server.get("/payments", (_request, reply) => {
        const chargeIds = [...openChargeStore(environment).keys()]
            .slice(-LISTED_CHARGE_COUNT)
            .reverse();
        const rows = chargeIds
            .map((id) => getCharge(environment, id))
            .map((charge) => (
                <tr key={charge.id}>
                    <th>{charge.reference}</th>
                    <td>{charge.description}</td>
                    <td>{formatAmount(charge)}</td>
                    <td>{charge.status}</td>
                    <td>{renderActions(charge)}</td>
                </tr>
            ));
        return sendPage(
            reply,
            "Charges, newest first",
            <table>
                <tbody>{rows}</tbody>
            </table>,
        );
    });
    server.post("/payments", async ({ body }, reply) => {
        await applyAction(body);
        return reply.redirect("/payments", 303);
    });
}
