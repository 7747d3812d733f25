import * as z from "zod";
import type { Endpoint, ResponseOf } from "./endpoint";
import { ApiError, problemSchema, type ErrorCode } from "./errors";

export interface HttpRequest {
    method: Endpoint["method"];
    /** Path and query string, relative to the API address. */
    url: string;
    headers: Record<string, string>;
    body?: string;
}

interface RequestParts {
    params?: unknown;
    query?: unknown;
    body?: unknown;
    idempotencyKey?: string;
}

function encodeUrlValues(schema: z.ZodType | undefined, values: unknown): Map<string, string> {
    const encoded = (schema?.encode(values) ?? {}) as Record<string, string | number | undefined>;
    return new Map(
        Object.entries(encoded).flatMap(([name, value]) =>
            value === undefined ? [] : [[name, encodeURIComponent(value)] as const],
        ),
    );
}

/** Builds the HTTP request for `endpoint`. `request` is its `RequestOf` value. */
export function encodeRequest(endpoint: Endpoint, request: unknown = {}): HttpRequest {
    const { params, query, body, idempotencyKey } = request as RequestParts;
    const pathValues = encodeUrlValues(endpoint.params, params);
    const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => pathValues.get(name) ?? "");
    const queryString = [...encodeUrlValues(endpoint.query, query)]
        .map((pair) => pair.join("="))
        .join("&");

    return {
        method: endpoint.method,
        url: queryString === "" ? path : `${path}?${queryString}`,
        headers: {
            ...(endpoint.body && { "content-type": "application/json" }),
            ...(idempotencyKey !== undefined && { "idempotency-key": idempotencyKey }),
        },
        body: endpoint.body && JSON.stringify(endpoint.body.encode(body)),
    };
}

/** Converts the JSON body of an error response to an `ApiError`. */
function decodeProblem(body: unknown): ApiError {
    const problem = problemSchema.safeParse(body);
    if (!problem.success) return new ApiError("internal_error");
    const { code, ...details } = problem.data;
    return new ApiError(code as ErrorCode, details);
}

/** Returns the decoded response, or throws the `ApiError` that an error response describes. */
export function decodeResponse<E extends Endpoint>(
    endpoint: E,
    status: number,
    body: unknown,
): ResponseOf<E> {
    if (status >= 400) throw decodeProblem(body);
    return endpoint.response.parse(body) as ResponseOf<E>;
}
