import { getScoreOverview } from "@seedhi/server/features/score/overview";
import {
    findLatestSnapshot,
    findPreviousSnapshot,
    listLatestSnapshots,
} from "@seedhi/server/features/score/snapshots";
import { expect, test } from "vitest";
import { startTestServer } from "../testing/testServer";
import { testLogins } from "../testLogins";
import { seedTestLogin, seedTestLogins } from "./testLogins";

const server = await startTestServer();
const { context, standInUrl } = server;
await seedTestLogins(context, standInUrl);

const userIds = {};
for (const [name, { phone }] of Object.entries(testLogins)) {
    userIds[name] = (await server.signIn(phone)).userId;
}

test.each([
    ["typical", { outcome: "scored", score: 720, factors: { utilisationPct: 55 } }],
    ["excellent", { outcome: "scored", score: 812 }],
    ["damaged", { outcome: "scored", score: 584 }],
    ["noFile", { outcome: "no_file" }],
    ["tooNew", { outcome: "too_new", score: null }],
    ["mismatch", { outcome: "identity_mismatch" }],
    ["bureauDown", { outcome: "unavailable" }],
    ["verification", { challenge: { kind: "otp" } }],
    ["alternateMobile", { challenge: { kind: "alternate_mobile" } }],
    ["questions", { challenge: { kind: "questions" } }],
    ["demographics", { challenge: { kind: "demographics" } }],
])("the %s login shows %j", async (name, expected) => {
    expect(await getScoreOverview(context, userIds[name])).toMatchObject(expected);
});

test("the typical login's score fell with a higher balance and a new enquiry", async () => {
    const latest = await findLatestSnapshot(context, userIds.typical);
    const previous = await findPreviousSnapshot(context, latest);
    expect([previous, latest]).toMatchObject([
        { score: 741, factors: { utilisationPct: 34.5, enquiries6m: 1 } },
        { score: 720, factors: { utilisationPct: 55, enquiries6m: 2 } },
    ]);
});

test("both wire formats give the same accounts for the typical login", async () => {
    const [cibil, experian] = await listLatestSnapshots(context, userIds.typical);
    expect(experian.report.accounts).toEqual(cibil.report.accounts);
});

test("the bureaus disagree on whether one of the damaged login's loans is open", async () => {
    const snapshots = await listLatestSnapshots(context, userIds.damaged);
    const loans = snapshots.map(({ report }) =>
        report.accounts.find(({ numberSuffix }) => numberSuffix === "3348"),
    );
    expect(loans).toMatchObject([{ isOpen: false }, { isOpen: true }]);
});

test("a copy of a login has its year of history and no pull left to run", async () => {
    const { userId } = await seedTestLogin(
        context,
        standInUrl,
        "typical",
        server.generateIdentity(),
    );
    await server.runQueuedJobs();
    expect((await getScoreOverview(context, userId)).history).toHaveLength(12);
});
