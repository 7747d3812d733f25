import type { FastifyInstance, RouteShorthandOptions } from "fastify";

/** A bill posting or an investment order as its partner stores it. */
export interface Fulfilment {
    status: string;
    request?: unknown;
}

interface FulfilmentRoutes {
    /** Such as `/bills/api/postings`. */
    apiPath: string;
    /** Such as `/bills/control/postings`. GET lists the records, and POST to `/:id` sets one. */
    controlPath: string;
    routeOptions: RouteShorthandOptions;
    store: Map<string, Fulfilment>;
    /** Decides the outcome of a request whose id is new. */
    decideOutcome: (id: string, request: unknown) => Fulfilment;
}

type IdRoute = { Params: { id: string } };

/** The idempotent submission and cancellation that the bill and investment protocols share. */
export function registerFulfilmentRoutes(
    server: FastifyInstance,
    { apiPath, controlPath, routeOptions, store, decideOutcome }: FulfilmentRoutes,
): void {
    server.put<IdRoute>(`${apiPath}/:id`, routeOptions, ({ params: { id }, body }) => {
        if (!store.has(id)) store.set(id, { ...decideOutcome(id, body), request: body });
        return store.get(id);
    });
    server.put<IdRoute>(`${apiPath}/:id/cancellation`, routeOptions, ({ params: { id } }) => {
        if (!store.has(id)) store.set(id, { status: "rejected" });
        return store.get(id);
    });

    server.get(controlPath, () => [...store].map(([id, fulfilment]) => ({ id, ...fulfilment })));
    server.post<IdRoute & { Body: Fulfilment }>(
        `${controlPath}/:id`,
        ({ params: { id }, body }) => {
            store.set(id, { ...store.get(id), ...body });
            return store.get(id);
        },
    );
}
