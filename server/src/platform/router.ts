import type { Access, Endpoint, RequestOf, ResponseOf } from "@seedhi/core/api/endpoint";
import { problemSchema } from "@seedhi/core/api/errors";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from "fastify";
import * as z from "zod";

export interface UserPrincipal {
    userId: string;
    sessionId: string;
}

interface Principals {
    public: object;
    session: UserPrincipal;
    user: UserPrincipal;
    staff: { staffId: string };
}

/** Each function returns the caller's identity or throws an `ApiError`. */
export type Authenticators = {
    [A in Exclude<Access, "public">]: (request: FastifyRequest) => Promise<Principals[A]>;
};

type RouteInput<E extends Endpoint> = RequestOf<E> &
    Principals[E["access"]] & { request: FastifyRequest; reply: FastifyReply };

/** A handler returns a `Buffer` to send bytes that are already serialized. */
type RouteHandler<E extends Endpoint> = (
    input: RouteInput<E>,
) => Promise<ResponseOf<E> | Buffer> | ResponseOf<E>;

type RouteLimits = Pick<RouteOptions, "bodyLimit">;

export interface Router {
    addRoute<E extends Endpoint>(
        endpoint: E,
        handler: RouteHandler<NoInfer<E>>,
        options?: RouteLimits,
    ): void;
    /** For routes that are not JSON endpoints: webhooks, downloads and static files. */
    server: FastifyInstance;
}

declare module "fastify" {
    interface FastifyRequest {
        principal: object | null;
    }
}

const idempotencyHeadersSchema = z.looseObject({
    "idempotency-key": z.string("required").regex(/^[\x21-\x7e]{1,200}$/),
});

const SECURITY_SCHEMES: Record<Access, Record<string, string[]>[]> = {
    public: [],
    session: [{ userToken: [] }],
    user: [{ userToken: [] }],
    staff: [{ staffSession: [] }],
};

export function createRouter(server: FastifyInstance, authenticators: Authenticators): Router {
    server.decorateRequest("principal", null);

    function addRoute<E extends Endpoint>(
        endpoint: E,
        handler: RouteHandler<E>,
        options?: RouteLimits,
    ): void {
        const { method, path, summary, access, params, query, body, response } = endpoint;
        server.route({
            ...options,
            method,
            url: path,
            schema: {
                summary,
                security: SECURITY_SCHEMES[access],
                ...(params && { params }),
                ...(query && { querystring: query }),
                ...(body && { body }),
                ...(endpoint.idempotent && { headers: idempotencyHeadersSchema }),
                response: { 200: response, default: problemSchema },
            },
            // Runs after the rate limit and before the body is read or validated.
            preParsing: async (request) => {
                if (access !== "public") request.principal = await authenticators[access](request);
            },
            handler: async (request, reply) =>
                handler({
                    params: request.params,
                    query: request.query,
                    body: request.body,
                    idempotencyKey: request.headers["idempotency-key"],
                    request,
                    reply,
                    ...request.principal,
                } as unknown as RouteInput<E>),
        });
    }

    return { addRoute, server };
}
