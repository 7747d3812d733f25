import type { Access, Endpoint } from "@seedhi/core/api/endpoint";
import { createSignatureHeaders } from "@seedhi/server/partners/lender/signature";
import type { TestServer } from "../testing/testServer";

/** A request in wire values. Nothing validates it before it is sent. */
export interface RouteRequest extends Pick<Endpoint, "method" | "path"> {
    access: Access | "signature";
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    headers?: Record<string, string>;
    /** A `Buffer` is sent as it is, and any other value as JSON. */
    body?: unknown;
    /** Signs the body or, for a GET request, the URL. */
    signingSecret?: string;
}

export function formatRoute({ method, path }: { method: string; path: string }): string {
    return `${method} ${path}`;
}

/** `encodeURIComponent` throws on a lone surrogate, which is sent as invalid UTF-8 instead. */
function encodeUrlValue(value: unknown): string {
    const text = typeof value === "string" ? value : (JSON.stringify(value) ?? "");
    return text.isWellFormed() ? encodeURIComponent(text) : "%ED%A0%80";
}

function buildUrl({ path, params = {}, query = {} }: RouteRequest): string {
    const pathname = path.replace(/:(\w+)|\*/g, (_, name = "*") =>
        encodeUrlValue(params[name as string]),
    );
    // An array becomes a repeated parameter.
    const pairs = Object.entries(query).flatMap(([name, values]) =>
        [values].flat().map((value) => `${encodeUrlValue(name)}=${encodeUrlValue(value)}`),
    );
    return pairs.length === 0 ? pathname : `${pathname}?${pairs.join("&")}`;
}

export function sendRouteRequest({ app, apiUrl }: TestServer, request: RouteRequest) {
    const { method, headers = {}, body, signingSecret } = request;
    const url = buildUrl(request);
    const payload = body === undefined || Buffer.isBuffer(body) ? body : JSON.stringify(body);
    const signedText = method === "GET" ? apiUrl + url : String(payload ?? "");
    return app.inject({
        method,
        url,
        payload,
        headers: {
            ...(payload !== undefined && { "content-type": "application/json" }),
            ...(signingSecret !== undefined &&
                createSignatureHeaders([signingSecret], headers["webhook-id"] ?? "1", signedText)),
            ...headers,
        },
    });
}
