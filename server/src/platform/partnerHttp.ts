import { Agent, request, type Dispatcher } from "undici";
import { partnerCallDuration } from "./metrics";

const DEFAULT_TIMEOUT_MS = 10_000;
export const MAX_PARTNER_RESPONSE_BYTES = 20 * 1024 * 1024;

const defaultDispatcher = new Agent({ maxResponseSize: MAX_PARTNER_RESPONSE_BYTES });

/** The partner was unreachable, timed out or sent an unusable reply. It may still have acted. */
export class PartnerError extends Error {
    override name = "PartnerError";
}

interface PartnerRequest {
    /** The `partner` metric label, such as `sms`. */
    partner: string;
    method: "GET" | "POST" | "PUT";
    url: string | URL;
    headers?: Record<string, string>;
    body?: string;
    timeoutMs?: number;
    dispatcher?: Dispatcher;
}

/** Resolves for any HTTP status, and throws `PartnerError` when no complete response arrives. */
export async function callPartner({
    partner,
    url,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    dispatcher = defaultDispatcher,
    ...options
}: PartnerRequest): Promise<{ status: number; text: string }> {
    const stopTimer = partnerCallDuration.startTimer({ partner });
    try {
        const response = await request(url, {
            ...options,
            dispatcher,
            signal: AbortSignal.timeout(timeoutMs),
        });
        const text = await response.body.text();
        stopTimer({ status: response.statusCode });
        return { status: response.statusCode, text };
    } catch (cause) {
        stopTimer({ status: "error" });
        throw new PartnerError(`No response from partner ${partner}`, { cause });
    }
}
