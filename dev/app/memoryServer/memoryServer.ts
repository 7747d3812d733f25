import type { Endpoint, RequestOf, ResponseOf } from "@seedhi/core/api/endpoint";
import { ApiError, errorStatuses } from "@seedhi/core/api/errors";

/** Throws an `ApiError` to send an error response. */
type Handler<E extends Endpoint> = (
    request: RequestOf<E> & { token: string | undefined },
) => ResponseOf<E> | Promise<ResponseOf<E>>;

function matchPath(pattern: string, path: string): Record<string, string> | undefined {
    const match = new RegExp(`^${pattern.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(path);
    return match ? { ...match.groups } : undefined;
}

function createResponse(status: number, body: unknown): Response {
    return { status, json: () => Promise.resolve(JSON.parse(JSON.stringify(body))) } as Response;
}

/** Answers the app's HTTP requests in memory, decoding and encoding with the real schemas. */
export function createEmptyMemoryServer() {
    const handlers = new Map<Endpoint, (request: never) => unknown>();
    const receivedRequests: { endpoint: Endpoint; request: unknown }[] = [];
    let isReachable = true;

    async function handleRequest(url: string, init: RequestInit): Promise<Response> {
        const [path = "", queryString] = url.split("?");
        const candidates = [...handlers].filter(
            ([{ method, path: pattern }]) => method === init.method && matchPath(pattern, path),
        );
        const [endpoint, handler] =
            candidates.find(([candidate]) => candidate.path === path) ?? candidates[0] ?? [];
        if (!endpoint || !handler) {
            console.error(`The memory server has no handler for ${init.method} ${path}`);
            return createResponse(404, { code: "not_found" });
        }

        const headers = init.headers as Record<string, string | undefined>;
        const request = {
            params: endpoint.params?.parse(matchPath(endpoint.path, decodeURIComponent(path))),
            query: endpoint.query?.parse(Object.fromEntries(new URLSearchParams(queryString))),
            body: endpoint.body ? endpoint.body.parse(JSON.parse(init.body as string)) : init.body,
            idempotencyKey: headers["idempotency-key"],
            token: headers.authorization?.replace("Bearer ", ""),
        };
        receivedRequests.push({ endpoint, request });

        try {
            return createResponse(200, endpoint.response.encode(await handler(request as never)));
        } catch (error) {
            if (error instanceof ApiError)
                return createResponse(errorStatuses[error.code], {
                    code: error.code,
                    ...error.details,
                });
            console.error(`The handler of ${endpoint.method} ${endpoint.path} failed`, error);
            return createResponse(500, { code: "internal_error" });
        }
    }

    return {
        /** Replaces any earlier handler of `endpoint`. */
        setHandler<E extends Endpoint>(endpoint: E, handler: Handler<NoInfer<E>>): void {
            handlers.set(endpoint, handler);
        },
        listRequests<E extends Endpoint>(endpoint: E): RequestOf<E>[] {
            return receivedRequests
                .filter((entry) => entry.endpoint === endpoint)
                .map(({ request }) => request as RequestOf<E>);
        },
        setReachable(nextIsReachable: boolean): void {
            isReachable = nextIsReachable;
        },
        fetchFromApi: (url: string, init: RequestInit) =>
            new Promise<Response>((resolve, reject) => {
                if (!isReachable) return reject(new TypeError("Network request failed"));
                init.signal?.addEventListener("abort", () => reject(new Error("Aborted")));
                handleRequest(url, init).then(resolve, reject);
            }),
    };
}

export type MemoryServer = ReturnType<typeof createEmptyMemoryServer>;
