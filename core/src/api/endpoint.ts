import type * as z from "zod";

/**
 * - `public`: no bearer token is required.
 * - `session`: any valid user token, including one that has yet to pass the identity check.
 * - `user`: a valid user token with no identity check pending.
 * - `staff`: a staff console session.
 */
export type Access = "public" | "session" | "user" | "staff";

/** The single declaration from which the route, the client call and the OpenAPI entry derive. */
export interface Endpoint {
    method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
    /** Parameters use the `:name` syntax. */
    path: string;
    summary: string;
    access: Access;
    /** Requires an `Idempotency-Key` header. */
    idempotent?: true;
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    response: z.ZodType;
}

export function defineEndpoint<const Definition extends Endpoint>(
    definition: Definition,
): Definition {
    return definition;
}

type RequestPart<E extends Endpoint, Part extends "params" | "query" | "body"> =
    E extends Record<Part, infer Schema extends z.ZodType>
        ? Record<Part, z.output<Schema>>
        : unknown;

/** The decoded request: what a client passes and what a route handler receives. */
export type RequestOf<E extends Endpoint> = RequestPart<E, "params"> &
    RequestPart<E, "query"> &
    RequestPart<E, "body"> &
    (E extends { idempotent: true } ? { idempotencyKey: string } : unknown);

export type ResponseOf<E extends Endpoint> = z.output<E["response"]>;

/** Makes the request argument optional for an endpoint that takes no input. */
export type RequestArguments<E extends Endpoint> =
    unknown extends RequestOf<E> ? [] : [request: RequestOf<E>];

export type CallEndpoint = <E extends Endpoint>(
    endpoint: E,
    ...request: RequestArguments<E>
) => Promise<ResponseOf<E>>;
