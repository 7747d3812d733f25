import type { onRequestHookHandler } from "fastify";

/** Route options that answer 401 unless the request has `apiKey` as its bearer token. */
export function requireApiKey(apiKey: string): { onRequest: onRequestHookHandler } {
    return {
        onRequest: (request, reply, done) => {
            if (request.headers.authorization === `Bearer ${apiKey}`) done();
            else reply.status(401).send({ error: "Invalid API key" });
        },
    };
}
