import { setTimeout as sleep } from "node:timers/promises";
import { ApiError, errorStatuses } from "@seedhi/core/api/errors";

const RETRY_DELAY_MS = 1000;
const MAX_ATTEMPTS = 200;

/** True for a network error or a 5xx response, after which the request may have taken effect. */
export function isTransientError(error: unknown): boolean {
    if (error instanceof ApiError) return errorStatuses[error.code] >= 500;
    // `fetch` reports a network error as a TypeError with a cause.
    return error instanceof TypeError && error.cause !== undefined;
}

/** Calls `findValue` once a second until it returns a value. */
export async function pollForValue<Value>(
    description: string,
    findValue: () => Promise<Value | null | undefined> | Value | null | undefined,
): Promise<Value> {
    for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
        const value = await findValue();
        if (value !== null && value !== undefined) return value;
        await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`Timed out waiting for ${description}`);
}

export async function retryRequest<Response>(
    sendRequest: () => Promise<Response>,
    isRetryable: (error: unknown) => boolean = isTransientError,
): Promise<Response> {
    for (let attempt = 1; ; attempt++) {
        try {
            return await sendRequest();
        } catch (error) {
            if (attempt === MAX_ATTEMPTS || !isRetryable(error)) throw error;
        }
        await sleep(RETRY_DELAY_MS);
    }
}
