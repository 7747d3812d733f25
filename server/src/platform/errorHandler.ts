import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { ApiError, errorStatuses, type ErrorCode } from "@seedhi/core/api/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { PartnerError } from "./partnerHttp";

const PROBLEM_MEDIA_TYPE = "application/problem+json";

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

function serializeProblem({ code, details }: ApiError): string {
    const status = errorStatuses[code];
    return JSON.stringify({
        type: "about:blank",
        title: STATUS_CODES[status],
        status,
        code,
        ...details,
    });
}

/** Sends RFC 9457 problem details. The text of an unexpected error never reaches the client. */
export function sendProblem(
    error: FastifyError | ApiError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const apiError = convertToApiError(error);
    const status = errorStatuses[apiError.code];
    if (status >= 500)
        request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");

    const retryAfterSeconds = apiError.details.values?.retryAfterSeconds;
    if (retryAfterSeconds !== undefined) reply.header("retry-after", retryAfterSeconds);
    reply.status(status).type(PROBLEM_MEDIA_TYPE).send(serializeProblem(apiError));
}

/** Answers a request that Node's HTTP parser rejected, for which there is no reply object. */
export function sendClientErrorProblem(error: NodeJS.ErrnoException, socket: Socket): void {
    const code = error.code === "HPE_HEADER_OVERFLOW" ? "payload_too_large" : "malformed_request";
    const status = errorStatuses[code];
    const body = serializeProblem(new ApiError(code));
    const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        `content-type: ${PROBLEM_MEDIA_TYPE}`,
        `content-length: ${Buffer.byteLength(body)}`,
        "connection: close",
    ];
    // A timeout or a reset gets no response, so the client treats it as a network failure.
    if (socket.writable && error.code?.startsWith("HPE_"))
        socket.write(`${head.join("\r\n")}\r\n\r\n${body}`);
    socket.destroy();
}
