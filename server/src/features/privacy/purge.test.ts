import { exportDataEndpoint, requestDeletionEndpoint } from "@seedhi/core/api/privacy";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { PURGE_DEADLINE_DAYS, RETENTION_YEARS } from "@seedhi/core/rules/retention";
import { sendLenderStatus } from "@seedhi/dev-server/standIns/lender/control";
import { startMoneyServer } from "@seedhi/dev-server/testing/moneyDriver";
import {
    createUserWithAllRecords,
    REJECTED_CONSUMER_NUMBER,
} from "@seedhi/dev-server/testing/privacyFixtures";
import { getTableName } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { listUserDataRules } from "../../platform/userData";
import { listOpenItems } from "./deletion";

const server = await startMoneyServer();
const { context, clock } = server;

const ACCOUNT_TABLES = ["users", "account_deletions"];
const MONEY_TABLES = ["charges", "bill_payments", "reward_entries", "investment_orders"];
const KEPT_TABLES = [...ACCOUNT_TABLES, ...MONEY_TABLES, "consents", "applications"];

let user;

beforeEach(async () => {
    clock.setTime("2027-01-08T10:00:00+05:30");
    user = await createUserWithAllRecords(server);
});

/** Returns the rows of the database dump that contain `text`. */
async function findRows(text) {
    const lines = (await server.dumpDatabase()).split("\n").filter((line) => line.includes(text));
    return lines.map((line) => {
        const [, table, json] = /^(?:public\.)?(\S+) (.*)$/.exec(line);
        return { table, json };
    });
}

async function listTablesWithUser() {
    return new Set((await findRows(user.userId)).map(({ table }) => table));
}

/** pg-boss archives by the database's clock, so the completed bureau pulls are backdated. */
async function archivePullJobs() {
    await context.db.execute(
        `update pgboss.job set completed_on = now() - interval '30 days' where state = 'completed' and name like 'score-%'`,
    );
    await context.boss.archive();
}

async function purgeAccount() {
    await user.call(requestDeletionEndpoint);
    clock.advanceTime(PURGE_DEADLINE_DAYS * DAY_MS);
    await server.runScheduledJob("privacy-purge");
}

async function runPurgeOn(date) {
    clock.setTime(`${date}T00:45:00+05:30`);
    await server.runScheduledJob("privacy-purge");
}

async function payOwedRefund() {
    server.failingPartnerPaths.clear();
    await server.runScheduledJob("payments-poll-sweep");
    await server.runQueuedJobs();
}

describe("before the purge", () => {
    test("the user has a row in every user table", async () => {
        await user.call(requestDeletionEndpoint);
        for (const { table, matchUser } of listUserDataRules(context)) {
            const rowCount = await context.db.$count(table, matchUser(user.userId));
            expect(rowCount, getTableName(table)).toBeGreaterThan(0);
        }
    });

    test("the user has queued and archived jobs", async () => {
        await archivePullJobs();
        const tables = await listTablesWithUser();
        expect(tables).toContain("pgboss.job");
        expect(tables).toContain("pgboss.archive");
    });
});

describe("export", () => {
    test("it has as many rows of each table as the database", async () => {
        const { records } = await user.call(exportDataEndpoint);
        const rows = (await findRows(user.userId)).filter(
            ({ table }) => !table.startsWith("pgboss."),
        );
        for (const table of new Set(rows.map((row) => row.table))) {
            expect(records[table], table).toHaveLength(
                rows.filter((row) => row.table === table).length,
            );
        }
    });

    test("it has no ciphertext and no credential", async () => {
        const json = JSON.stringify(await user.call(exportDataEndpoint));
        expect(json.match(/"(Buffer|encrypted\w+|\w*(token|hash|digest|secret))"/gi)).toBeNull();
    });
});

describe("deletion request", () => {
    test("it lists every category, with no end date while an item is open", async () => {
        const { keptRecords } = await user.call(requestDeletionEndpoint);
        expect(keptRecords).toEqual(
            Object.entries(RETENTION_YEARS).map(([category, years]) => ({
                category,
                years,
                keptUntil: null,
            })),
        );
    });

    test("its open items can be found by reference after the purge", async () => {
        const { openItems } = await user.call(requestDeletionEndpoint);
        await runPurgeOn("2027-02-07");
        expect(openItems.map(({ kind }) => kind)).toEqual(["refund", "holding"]);
        expect(await listOpenItems(context, user.userId)).toEqual(openItems);
    });
});

describe("after the purge", () => {
    test("the user id is in the kept tables only, and in no queued or archived job", async () => {
        await archivePullJobs();
        await purgeAccount();
        expect(await listTablesWithUser()).toEqual(new Set(KEPT_TABLES));
    });

    test("the phone number is nowhere in the database", async () => {
        await purgeAccount();
        expect(await findRows(user.phone)).toEqual([]);
    });

    test("the kept rows hold no personal detail", async () => {
        await purgeAccount();
        const keptText = (await findRows(user.userId)).map(({ json }) => json).join("\n");
        const { name, dob, pan, pincode } = user.profile;
        const details = [name, dob, pan, `"${pincode}"`, REJECTED_CONSUMER_NUMBER];
        expect(details.filter((detail) => keptText.includes(detail))).toEqual([]);
    });

    test("the kept rows hold no ciphertext and no digest", async () => {
        await purgeAccount();
        const rows = await findRows(user.userId);
        expect(rows.filter(({ json }) => /"(encrypted_\w+|\w+_digest)": "/.test(json))).toEqual([]);
    });

    test("another user's rows are unchanged", async () => {
        server.failingPartnerPaths.clear();
        const otherUser = await createUserWithAllRecords(server);
        const expectedRows = await findRows(otherUser.userId);
        await purgeAccount();
        expect(await findRows(otherUser.userId)).toEqual(expectedRows);
    });

    test("a late disbursal writes to no purged table", async () => {
        await purgeAccount();
        await sendLenderStatus(server.standInUrl, user.loanApplicationId, { status: "disbursed" });
        expect(await listTablesWithUser()).toEqual(new Set(KEPT_TABLES));
    });

    test("the jobs of a late refund are deleted by the next day's purge", async () => {
        await purgeAccount();
        await payOwedRefund();
        expect(await listTablesWithUser()).toContain("pgboss.job");
        await runPurgeOn("2027-02-08");
        expect(await listTablesWithUser()).toEqual(new Set(KEPT_TABLES));
    });

    test("no period starts while a refund is owed", async () => {
        await purgeAccount();
        await runPurgeOn("2040-01-01");
        await runPurgeOn("2050-01-01");
        expect(await listTablesWithUser()).toEqual(new Set(KEPT_TABLES));
    });

    test.each([
        ["2045-03-31", KEPT_TABLES],
        ["2045-04-01", [...ACCOUNT_TABLES, ...MONEY_TABLES, "consents"]],
        ["2047-04-01", [...ACCOUNT_TABLES, ...MONEY_TABLES]],
        ["2048-04-01", []],
    ])(
        "an account that settled on 2040-01-01 keeps only unexpired records on %s",
        async (date, expectedTables) => {
            await purgeAccount();
            await payOwedRefund();
            await runPurgeOn("2040-01-01");
            await runPurgeOn(date);
            expect(await listTablesWithUser()).toEqual(new Set(expectedTables));
        },
    );
});
