import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

export type { Logger };

// Quoted input, PANs, digit runs (OTPs, phone and account numbers), and tokens.
const SENSITIVE_TEXT = /"[^"]*"|[A-Za-z]{5}\d{4}[A-Za-z]|\d{6,}|[\w-]{43,}/g;
const QUOTED_IDENTIFIER = /^"[a-z_]*"$/;
const MAX_MESSAGE_LENGTH = 2000;

interface ErrorSummary {
    type: string;
    message: string;
    code?: unknown;
    stack?: string;
    cause?: ErrorSummary;
}

function redactText(text: string): string {
    return text.replace(SENSITIVE_TEXT, (match) =>
        QUOTED_IDENTIFIER.test(match) ? match : "[redacted]",
    );
}

/** Describes `error` without query parameters or other user data, for logs and job output. */
export function summarizeError(error: unknown): ErrorSummary {
    if (!(error instanceof Error)) return { type: typeof error, message: "Non-error value thrown" };

    const message =
        error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message;
    return {
        type: error.name,
        message: redactText(message).slice(0, MAX_MESSAGE_LENGTH),
        code: "code" in error ? error.code : undefined,
        stack: error.stack?.replace(error.message, ""),
        cause: error.cause === undefined ? undefined : summarizeError(error.cause),
    };
}

/** Always pass a message with `{ err }`: without one, pino logs the unredacted `err.message`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
    return pino({ level, serializers: { err: summarizeError } }, destination);
}
