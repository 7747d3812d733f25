import type { IncomingHttpHeaders } from "node:http";
import { Webhook, WebhookVerificationError } from "standardwebhooks";

/** Signs with every secret, so that a lender can verify with either one during a rotation. */
export function createSignatureHeaders(secrets: string[], messageId: string, payload: string) {
    const now = new Date();
    return {
        "webhook-id": messageId,
        "webhook-timestamp": String(Math.floor(now.getTime() / 1000)),
        "webhook-signature": secrets
            .map((secret) => new Webhook(secret).sign(messageId, now, payload))
            .join(" "),
    };
}

/** The library also refuses a timestamp that is more than five minutes from the system time. */
export function hasValidSignature(
    secrets: string[],
    headers: IncomingHttpHeaders,
    payload: string | Buffer,
): boolean {
    return secrets.some((secret) => {
        try {
            new Webhook(secret).verify(payload, headers as Record<string, string>, {
                jsonParse: false,
            });
            return true;
        } catch (error) {
            if (error instanceof WebhookVerificationError) return false;
            throw error;
        }
    });
}
