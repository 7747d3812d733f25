import { rejectionCodeSchema } from "@seedhi/core/api/applications";
import * as z from "zod";
import type { LenderRecord } from "./records";

export const CONTROL_PATH = "/lender-control";

export const statusCommandSchema = z.object({
    status: z.enum(["under_review", "approved", "rejected", "disbursed"]),
    reasonCode: rejectionCodeSchema.default("income"),
    reason: z.string().default("The declared income is below our minimum for this product."),
    /** Repeat an id to redeliver an event. */
    webhookId: z.string().optional(),
});

export const offerCommandSchema = z.object({
    lenderId: z.string().trim(),
    productId: z.string().trim(),
    phone: z.string(),
    pan: z.string(),
    amountMax: z.string().default("500000"),
    ratePct: z.coerce.number<number>().default(12),
});

async function postCommand(url: string, command: object): Promise<void> {
    const response = await fetch(url, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(command),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`POST ${url} returned HTTP ${response.status}: ${text}`);
}

/** Makes the stand-in send a status webhook. Rejects unless Seedhi acknowledges it. */
export function sendLenderStatus(
    standInUrl: string,
    applicationId: string,
    command: z.input<typeof statusCommandSchema>,
): Promise<void> {
    return postCommand(
        `${standInUrl}${CONTROL_PATH}/applications/${applicationId}/events`,
        command,
    );
}

/** Makes the stand-in send a firm offer that lasts 30 days. */
export function sendFirmOffer(
    standInUrl: string,
    command: z.input<typeof offerCommandSchema>,
): Promise<void> {
    return postCommand(`${standInUrl}${CONTROL_PATH}/offers`, command);
}

export async function fetchLenderRecord(
    standInUrl: string,
    applicationId: string,
): Promise<LenderRecord | undefined> {
    const response = await fetch(`${standInUrl}${CONTROL_PATH}/applications`);
    const records = (await response.json()) as LenderRecord[];
    return records.find((record) => record.applicationId === applicationId);
}
