import * as z from "zod";
import { alertsErrorStatuses } from "./alerts";
import { applicationsErrorStatuses } from "./applications";
import { assistanceErrorStatuses } from "./assistance";
import { authErrorStatuses } from "./auth";
import { billsErrorStatuses } from "./bills";
import { cardsErrorStatuses } from "./cards";
import { disputesErrorStatuses } from "./disputes";
import { insightsErrorStatuses } from "./insights";
import { investErrorStatuses } from "./invest";
import { loansErrorStatuses } from "./loans";
import { offersErrorStatuses } from "./offers";
import { paymentsErrorStatuses } from "./payments";
import { privacyErrorStatuses } from "./privacy";
import { profileErrorStatuses } from "./profile";
import { reportErrorStatuses } from "./report";
import { rewardsErrorStatuses } from "./rewards";
import { scoreErrorStatuses } from "./score";
import { staffErrorStatuses } from "./staff";
import { subscriptionErrorStatuses } from "./subscription";

/** The HTTP status of every error code. Each code has a message under `errors` in a locale file. */
export const errorStatuses = {
    malformed_request: 400,
    unauthenticated: 401,
    locked: 403,
    not_found: 404,
    payload_too_large: 413,
    unsupported_media_type: 415,
    validation_failed: 422,
    idempotency_key_reused: 422,
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,
    ...alertsErrorStatuses,
    ...applicationsErrorStatuses,
    ...assistanceErrorStatuses,
    ...authErrorStatuses,
    ...billsErrorStatuses,
    ...cardsErrorStatuses,
    ...disputesErrorStatuses,
    ...insightsErrorStatuses,
    ...investErrorStatuses,
    ...loansErrorStatuses,
    ...offersErrorStatuses,
    ...paymentsErrorStatuses,
    ...privacyErrorStatuses,
    ...profileErrorStatuses,
    ...reportErrorStatuses,
    ...rewardsErrorStatuses,
    ...scoreErrorStatuses,
    ...staffErrorStatuses,
    ...subscriptionErrorStatuses,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

/** The members of an RFC 9457 response that clients read. */
export const problemSchema = z.object({
    code: z.string(),
    /** Technical description for developers. Clients show the translation of `code` instead. */
    detail: z.string().optional(),
    /** Interpolation values for the translated message. */
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
    /** `cause` is a key under `validation` in a locale file. */
    fieldErrors: z.array(z.object({ field: z.string(), cause: z.string() })).optional(),
});

export type ErrorDetails = Omit<z.output<typeof problemSchema>, "code">;

/** Thrown by server code to produce an error response, and by clients on receiving one. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly details: ErrorDetails;

    constructor(code: ErrorCode, details: ErrorDetails = {}) {
        super(details.detail ?? code);
        this.name = "ApiError";
        this.code = code;
        this.details = details;
    }
}

export function createFieldError(field: string, cause: string): ApiError {
    return new ApiError("validation_failed", { fieldErrors: [{ field, cause }] });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
    return error instanceof ApiError && codes.includes(error.code);
}
