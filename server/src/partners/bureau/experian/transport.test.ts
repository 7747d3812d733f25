import Fastify from "fastify";
import { expect, onTestFinished, test } from "vitest";
import { createExperianTransport } from "./transport";

/** Starts a gateway that issues numbered tokens and echoes the Authorization header. */
async function startGateway({ lifetimeSeconds = 1800, revokedToken = "" } = {}) {
    let tokenCount = 0;
    const server = Fastify({ forceCloseConnections: true });
    server.addContentTypeParser("*", { parseAs: "string" }, async (_request, body) => body);
    server.post("/token", () => ({
        access_token: `token-${++tokenCount}`,
        expires_in: String(lifetimeSeconds),
    }));
    server.post("/match", ({ headers: { authorization } }, reply) =>
        reply
            .status(authorization === `Bearer ${revokedToken}` ? 401 : 200)
            .send({ authorization }),
    );
    const url = await server.listen({ host: "127.0.0.1", port: 0 });
    onTestFinished(() => server.close());

    const postForm = createExperianTransport({
        EXPERIAN_TOKEN_URL: `${url}/token`,
        EXPERIAN_USER_DOMAIN: "seedhi.example",
    });
    return () => postForm(`${url}/match`, {});
}

test("a valid token is reused", async () => {
    const postMatch = await startGateway();
    await postMatch();
    expect(await postMatch()).toEqual({ authorization: "Bearer token-1" });
});

test("a token near expiry is renewed", async () => {
    const postMatch = await startGateway({ lifetimeSeconds: 30 });
    await postMatch();
    expect(await postMatch()).toEqual({ authorization: "Bearer token-2" });
});

test("a refused token is replaced on the next call", async () => {
    const postMatch = await startGateway({ revokedToken: "token-1" });
    await expect(postMatch()).rejects.toThrow("HTTP 401");
    expect(await postMatch()).toEqual({ authorization: "Bearer token-2" });
});
