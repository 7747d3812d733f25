import { randomUUID } from "node:crypto";
import { Webhook } from "standardwebhooks";
import { deriveWebhookSecret } from "../../seed/lenders";

export interface SignatureOptions {
    webhookId?: string;
    signedAt?: Date;
    secret?: string;
}

function createSignedHeaders(
    lenderId: string,
    payload: string,
    {
        webhookId = randomUUID(),
        signedAt = new Date(),
        secret = deriveWebhookSecret(lenderId),
    }: SignatureOptions = {},
) {
    return {
        "webhook-id": webhookId,
        "webhook-timestamp": String(Math.floor(signedAt.getTime() / 1000)),
        "webhook-signature": new Webhook(secret).sign(webhookId, signedAt, payload),
    };
}

export function postLenderWebhook(
    apiUrl: string,
    lenderId: string,
    event: object,
    options?: SignatureOptions,
): Promise<Response> {
    const body = JSON.stringify(event);
    return fetch(`${apiUrl}/lenders/${lenderId}/webhooks`, {
        method: "POST",
        headers: {
            "content-type": "application/json",
            ...createSignedHeaders(lenderId, body, options),
        },
        body,
    });
}

export function fetchDocumentAsLender(lenderId: string, url: string): Promise<Response> {
    return fetch(url, { headers: createSignedHeaders(lenderId, url) });
}
