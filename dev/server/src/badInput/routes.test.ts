import { randomUUID } from "node:crypto";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { buildConsole } from "@seedhi/console/buildConsole";
import { MAX_DOCUMENT_BYTES } from "@seedhi/core/api/applications";
import { errorStatuses } from "@seedhi/core/api/errors";
import { buildApp } from "@seedhi/server/app";
import { generateWebhookSecret } from "@seedhi/server/features/lenders/partners";
import { DOWNLOAD_PATH } from "@seedhi/server/features/report/links";
import { createDatabase } from "@seedhi/server/platform/database";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { createScenario } from "../scenario/createScenario";
import { readRows } from "../scenario/databaseRows";
import { formatRoute, sendRouteRequest } from "../scenario/routeRequest";
import { buildStaffHeaders, buildUserHeaders, buildValidRequests } from "../scenario/validRequests";
import { startMoneyServer } from "../testing/moneyDriver";
import { mutateRequest } from "./mutations";

const MAX_JSON_BYTES = 64 * 1024;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const INTERNAL_DETAIL = /node_modules|\.ts:\d|Failed query|\b(Type|Range|Syntax)Error\b/;

/** Also returns every route that the app registers, whether or not an endpoint defines it. */
async function buildRecordingApp(context) {
    const registeredRoutes = [];
    function recordRoutes({ fastify }) {
        fastify.addHook("onRoute", ({ method: methods, url }) => {
            registeredRoutes.push(...[methods].flat().map((method) => ({ method, path: url })));
        });
    }
    subscribe("fastify.initialization", recordRoutes);
    const app = await buildApp(context);
    unsubscribe("fastify.initialization", recordRoutes);
    return { app, registeredRoutes };
}

await buildConsole();
const server = await startMoneyServer({ REQUESTS_PER_MINUTE_PER_IP: "1000000" });
const scenario = await createScenario(server);
const { owner, otherUser } = scenario;
const validRequests = await buildValidRequests(scenario, server.clock.now());

// The app under test runs in one transaction, so that each request can be rolled back.
const client = await server.context.db.$client.connect();
await client.query("begin; savepoint scenario");
const { app, registeredRoutes } = await buildRecordingApp({
    ...server.context,
    db: createDatabase(client),
});

afterAll(async () => {
    await app.close();
    client.release(true);
});

const sendRequest = (request) => sendRouteRequest({ ...server, app }, request);
const restoreScenario = () => client.query("rollback to scenario");

/** Leaves the scenario's state as it was, so no request uses up a quota or a token. */
async function sendIsolated(request) {
    try {
        const response = await sendRequest(request);
        // Throws if the handler ignored a SQL error, as its commit would have.
        if (response.statusCode < 400) await client.query("select");
        return response;
    } finally {
        await restoreScenario();
    }
}

function findResponseFault(request, { statusCode, headers, body }) {
    if (statusCode < 400) return null;
    if (statusCode >= 500) return `status ${statusCode}`;
    if (INTERNAL_DETAIL.test(body) || body.includes(owner.profile.pan)) return `leak: ${body}`;
    // A browser shows a failed download to the user, so that response is a page.
    if (request.path === DOWNLOAD_PATH && body.startsWith("<!doctype html>")) return null;
    if (!headers["content-type"]?.startsWith("application/problem+json"))
        return `status ${statusCode} without problem details`;
    return errorStatuses[JSON.parse(body).code] === statusCode ? null : `unknown code: ${body}`;
}

function listCases(predicate = () => true) {
    return validRequests.filter(predicate).map((request) => [formatRoute(request), request]);
}

function replaceCredentials(request, credentials) {
    const headers = Object.entries(request.headers ?? {}).filter(
        ([name]) => name !== "authorization" && name !== "cookie",
    );
    return {
        ...request,
        signingSecret: undefined,
        headers: { ...Object.fromEntries(headers), ...credentials },
    };
}

async function fetchStatus(request) {
    return (await sendIsolated(request)).statusCode;
}

test("every registered route has a valid request", () => {
    const routes = registeredRoutes.filter(({ method }) => !["HEAD", "OPTIONS"].includes(method));
    expect(new Set(validRequests.map(formatRoute))).toEqual(new Set(routes.map(formatRoute)));
});

test.each(listCases())("%s accepts its valid request", async (_route, request) => {
    const response = await sendIsolated(request);
    expect(response.statusCode, response.body.slice(0, 300)).toBeLessThan(400);
});

describe("credentials", () => {
    const listCasesByAccess = (...levels) => listCases(({ access }) => levels.includes(access));

    test.each(listCasesByAccess("session", "user", "staff", "signature"))(
        "%s refuses a request without any",
        async (_route, request) => {
            expect(await fetchStatus(replaceCredentials(request, {}))).toBe(401);
        },
    );

    test.each(listCasesByAccess("session", "user"))(
        "%s refuses a staff session",
        async (_route, request) => {
            const credentials = {
                ...buildStaffHeaders(scenario),
                authorization: `Bearer ${scenario.staffMember.token}`,
            };
            expect(await fetchStatus(replaceCredentials(request, credentials))).toBe(401);
        },
    );

    test.each(listCasesByAccess("staff", "signature"))(
        "%s refuses a user's token",
        async (_route, request) => {
            const credentials = {
                ...buildUserHeaders(owner),
                ...buildStaffHeaders({ staffMember: owner.session }),
            };
            expect(await fetchStatus(replaceCredentials(request, credentials))).toBe(401);
        },
    );

    test.each(listCasesByAccess("user"))(
        "%s refuses a session whose identity check is pending",
        async (_route, request) => {
            const credentials = buildUserHeaders(scenario.dormantUser);
            expect(await fetchStatus(replaceCredentials(request, credentials))).toBe(403);
        },
    );

    test.each(listCasesByAccess("signature"))(
        "%s refuses a signature by another secret",
        async (_route, request) => {
            expect(await fetchStatus({ ...request, signingSecret: generateWebhookSecret() })).toBe(
                401,
            );
        },
    );
});

describe("another user", () => {
    const listIds = ({ params, query, body }) =>
        JSON.stringify([params, query, body]).match(UUID) ?? [];
    const casesWithIds = listCases(
        (request) => request.access === "user" && listIds(request).length > 0,
    );
    const asOtherUser = (request) => replaceCredentials(request, buildUserHeaders(otherUser));

    function randomizeIds(part) {
        if (part === undefined || Buffer.isBuffer(part)) return part;
        return JSON.parse(JSON.stringify(part).replace(UUID, () => randomUUID()));
    }

    test.each(casesWithIds)(
        "%s answers the owner's id like an unknown id",
        async (_route, request) => {
            const foreign = await sendIsolated(asOtherUser(request));
            const unknown = await sendIsolated({
                ...asOtherUser(request),
                params: randomizeIds(request.params),
                query: randomizeIds(request.query),
                body: randomizeIds(request.body),
            });
            expect(foreign.json()).toEqual(unknown.json());
        },
    );

    test("requests with the owner's ids change no record", async () => {
        onTestFinished(restoreScenario);
        const rowsBefore = await readRows(client);
        for (const [, request] of casesWithIds) await sendRequest(asOtherUser(request));
        expect(await readRows(client)).toEqual({ ...rowsBefore, quota_uses: expect.any(Array) });
    });

    test.each(listCases(({ access }) => access === "user"))(
        "%s returns nothing of the owner",
        async (_route, request) => {
            const ownerValues = [
                owner.userId,
                owner.phone,
                owner.profile.pan,
                ...validRequests.flatMap(listIds),
            ];
            const { body } = await sendIsolated(asOtherUser(request));
            expect(ownerValues.filter((value) => body.includes(value))).toEqual([]);
        },
    );
});

test.each(listCases(({ method }) => method !== "GET"))(
    "%s refuses an oversized body",
    async (_route, request) => {
        const limit = Buffer.isBuffer(request.body) ? MAX_DOCUMENT_BYTES : MAX_JSON_BYTES;
        const response = await sendIsolated({ ...request, body: Buffer.alloc(limit + 1, " ") });
        expect(response.json().code).toBe("payload_too_large");
    },
);

test.each(listCases())(
    "%s answers each mutation with success or problem details",
    async (_route, request) => {
        const faults = [];
        for (const { label, value } of mutateRequest(request)) {
            const fault = findResponseFault(request, await sendIsolated(value));
            if (fault) faults.push(`${label}: ${fault}`);
        }
        expect(faults).toEqual([]);
        expect({}).not.toHaveProperty("isPolluted");
    },
);
