import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { describe, expect, test } from "vitest";
import { startTestServer } from "../testing/testServer";

const REQUEST_LIMIT = 3;

const { app } = await startTestServer({ REQUESTS_PER_MINUTE_PER_IP: String(REQUEST_LIMIT) });
await app.listen({ host: "127.0.0.1", port: 0 });

describe("the request rate limit", () => {
    let addressCount = 0;

    /** Sends one request more than the limit from a new loopback address. */
    async function exceedLimit(buildRequest) {
        const remoteAddress = `127.0.1.${++addressCount}`;
        const responses = [];
        for (let index = 0; index <= REQUEST_LIMIT; index++)
            responses.push(await app.inject({ ...buildRequest(index), remoteAddress }));
        return responses;
    }

    test.each([
        ["a public route", "GET", "/legal", 200],
        ["a user route without a token", "GET", "/me", 401],
        ["a staff route without a session", "GET", "/staff/queue", 401],
        ["an unsigned webhook", "POST", "/webhooks/payments", 401],
        ["an unknown path", "GET", "/unknown", 404],
        ["an unknown method", "PATCH", "/me", 404],
        ["an unknown console file", "GET", "/console/unknown.js", 404],
    ])("refuses the first excess request to %s", async (_name, method, url, status) => {
        const responses = await exceedLimit(() => ({ method, url, payload: {} }));
        expect(responses.map(({ statusCode }) => statusCode)).toEqual([
            status,
            status,
            status,
            429,
        ]);
    });

    test("counts all paths together", async () => {
        const urls = ["/legal", "/me", "/unknown", "/cards"];
        const responses = await exceedLimit((index) => ({ url: urls[index] }));
        expect(responses.at(-1).json().code).toBe("rate_limited");
    });

    test("says when to retry", async () => {
        const responses = await exceedLimit(() => ({ url: "/legal" }));
        expect(Number(responses.at(-1).headers["retry-after"])).toBeGreaterThan(0);
    });

    test("ignores X-Forwarded-For from a client that is not a trusted proxy", async () => {
        const responses = await exceedLimit((index) => ({
            url: "/legal",
            headers: { "x-forwarded-for": `127.0.2.${index}` },
        }));
        expect(responses.at(-1).statusCode).toBe(429);
    });
});

test.each([
    ["NUL in a header", "GET /legal HTTP/1.1\r\nx-note: a\0b", "malformed_request"],
    ["an invalid request line", "GET", "malformed_request"],
    ["an invalid percent escape", "GET /cards/%zz HTTP/1.1", "malformed_request"],
    [
        "an oversized header",
        `GET /legal HTTP/1.1\r\nx-note: ${"a".repeat(17_000)}`,
        "payload_too_large",
    ],
    ["an oversized query", `GET /legal?${"a".repeat(17_000)} HTTP/1.1`, "payload_too_large"],
    [
        "an oversized Content-Length and no body yet",
        "POST /auth/refresh HTTP/1.1\r\ncontent-type: application/json\r\ncontent-length: 999999999",
        "payload_too_large",
    ],
])("a request with %s gets problem details", async (_name, requestHead, code) => {
    const socket = connect(app.server.address().port, "127.0.0.1");
    socket.write(`${requestHead}\r\nhost: localhost\r\nconnection: close\r\n\r\n`);
    const [head, body] = (await text(socket)).split("\r\n\r\n");
    expect(head).toContain("content-type: application/problem+json");
    expect(JSON.parse(body).code).toBe(code);
});
