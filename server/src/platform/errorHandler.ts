import { STATUS_CODES } from "node:http";
import { ApiError, errorStatuses, type ErrorCode } from "@seedhi/core/api/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { PartnerError } from "./partnerHttp";

const CODES_BY_STATUS: Record<number, ErrorCode> = {
    404: "not_found",
    413: "payload_too_large",
    415: "unsupported_media_type",
    429: "rate_limited",
};

function convertToApiError(error: FastifyError | ApiError): ApiError {
    if (error instanceof ApiError) return error;
    if (error.validation) {
        const fieldErrors = error.validation.map(({ instancePath, message = "" }) => ({
            field: instancePath.slice(1).replaceAll("/", "."),
            // A schema sets a locale key as its message. zod's default messages are sentences.
            cause: /^\w+$/.test(message) ? message : "invalid",
        }));
        return new ApiError("validation_failed", { detail: error.message, fieldErrors });
    }

    const { statusCode = 500 } = error;
    if (statusCode < 500) return new ApiError(CODES_BY_STATUS[statusCode] ?? "malformed_request");
    return new ApiError(error instanceof PartnerError ? "service_unavailable" : "internal_error");
}

/** Sends RFC 9457 problem details. The text of an unexpected error never reaches the client. */
export function sendProblem(
    error: FastifyError | ApiError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { code, details } = convertToApiError(error);
    const status = errorStatuses[code];
    if (status >= 500)
        request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");

    const retryAfterSeconds = details.values?.retryAfterSeconds;
    if (retryAfterSeconds !== undefined) reply.header("retry-after", retryAfterSeconds);
    reply
        .status(status)
        .type("application/problem+json")
        .send(
            JSON.stringify({
                type: "about:blank",
                title: STATUS_CODES[status],
                status,
                code,
                ...details,
            }),
        );
}
