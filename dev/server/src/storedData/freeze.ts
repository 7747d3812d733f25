import { approveInstrumentEndpoint } from "@seedhi/core/api/invest";
import { requestDeletionEndpoint } from "@seedhi/core/api/privacy";
import { expect, test } from "vitest";
import { createScenario } from "../scenario/createScenario";
import { readRows } from "../scenario/databaseRows";
import { formatRoute, sendRouteRequest, type RouteRequest } from "../scenario/routeRequest";
import { buildValidRequests } from "../scenario/validRequests";
import { getDevSettings } from "../settings";
import { startMoneyServer } from "../testing/moneyDriver";
import { readJournal, writeFixture } from "./fixtureFiles";

/** These requests prove that stored digests and secrets still verify. */
const CREDENTIAL_ROUTES = [
    "POST /auth/identity-check",
    "POST /auth/otp/verify",
    "POST /auth/refresh",
    "POST /staff/session",
];
const STATELESS_PATH = /^\/(console|openapi\.json|legal|ready|health$|money\/availability)/;
/** A later release may calculate these responses differently from the same rows. */
const CALCULATED_PATH =
    /\/(offers?|standings|eligibility|insights|changes|evidence|health-report)$/;

const server = await startMoneyServer();
const pool = server.context.db.$client;

async function recordExchange(request: RouteRequest) {
    const response = await sendRouteRequest(server, request);
    expect(response.statusCode, formatRoute(request)).toBe(200);
    const isRepeatable =
        request.method === "GET" &&
        !CALCULATED_PATH.test(request.path) &&
        String(response.headers["content-type"]).startsWith("application/json");
    return { request, expectedBody: isRepeatable ? response.json<unknown>() : undefined };
}

test("writes the stored-data fixture of the last migration", async () => {
    // One biller keeps the fixture small.
    await pool.query("delete from billers where id <> 'kaveri-power'");
    const scenario = await createScenario(server);
    const validRequests = await buildValidRequests(scenario, server.clock.now());
    await scenario.unsubscribedUser.call(requestDeletionEndpoint);
    await scenario.staffMember.call(approveInstrumentEndpoint, {
        params: { id: "tejas-microcredit" },
        body: { revision: 1 },
    });

    const rowsByTable = await readRows(pool);
    const { rows: jobs } = await pool.query<{ name: string; data: object }>(
        "select name, data from pgboss.job where state < 'active' order by created_on",
    );
    const exchanges = [];
    for (const request of [
        ...validRequests.filter(
            ({ method, path }) => method === "GET" && !STATELESS_PATH.test(path),
        ),
        ...validRequests.filter((request) => CREDENTIAL_ROUTES.includes(formatRoute(request))),
    ])
        exchanges.push(await recordExchange(request));

    const lastMigration = (await readJournal()).entries.at(-1);
    if (!lastMigration) throw new Error("The migration journal has no entries");
    const { ENCRYPTION_KEYS, HASH_SECRET } = getDevSettings({ ...server, databaseUrl: "" });
    const manifest = {
        frozenAt: server.clock.now().toISOString(),
        settings: { ENCRYPTION_KEYS, HASH_SECRET },
        queuedApplicationId: scenario.queuedApplicationId,
    };
    await writeFixture(lastMigration.tag, { manifest, rowsByTable, jobs, exchanges });
});
