import { listAlertsEndpoint } from "@seedhi/core/api/alerts";
import {
    createDisputeEndpoint,
    dismissFindingEndpoint,
    listDisputesEndpoint,
    recordFilingEndpoint,
    setDisputeOutcomeEndpoint,
} from "@seedhi/core/api/disputes";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { createUserWithFile } from "@seedhi/dev-server/testing/scoreDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, describe, expect, test } from "vitest";
import { storeReport } from "../score/storeReport";
import { listDisownedAccountKeys } from "./disownedAccounts";

const server = await startTestServer();

const openCard = buildAccount({ key: "open-card", balance: 12_345_00 });
const closedCard = buildAccount({
    key: "closed-card",
    lenderName: "Sahyadri Bank",
    numberSuffix: "3391",
    openedOn: "2018-05-01",
    isOpen: false,
    balance: 6400_00,
});
const closedCardTarget = {
    bureau: "cibil",
    reason: "closed_with_balance",
    entryKey: "closed-card",
};
const openCardTarget = { bureau: "cibil", reason: "account_not_mine", entryKey: "open-card" };

let user;

function storeNextReport(overrides) {
    server.clock.advanceTime(DAY_MS);
    return storeReport(server.context, user.userId, buildReport(overrides));
}

const getOverview = () => user.call(listDisputesEndpoint);
const createDispute = (body) => user.call(createDisputeEndpoint, { body });
const recordFiling = (id, filedOn) =>
    user.call(recordFilingEndpoint, { params: { id }, body: { filedOn } });
const setOutcome = (id, outcome) =>
    user.call(setDisputeOutcomeEndpoint, { params: { id }, body: { outcome } });
const listDisownedKeys = () => listDisownedAccountKeys(server.context, user.userId);

async function listOverdueAlerts() {
    const { alerts } = await user.call(listAlertsEndpoint);
    return alerts.filter(({ content }) => content.kind === "dispute_overdue");
}

beforeEach(async () => {
    server.clock.setTime("2027-01-07T10:00:00+05:30");
    user = await server.createUser({ bureauConsent: false });
    await storeNextReport({
        accounts: [openCard, closedCard],
        enquiries: [buildEnquiry({ amount: 50_000_00 })],
    });
});

describe("findings", () => {
    test("cover each kind of error in a damaged file", async () => {
        user = await createUserWithFile(server, "damaged");
        expect((await getOverview()).findings).toMatchObject([
            { bureau: "cibil", claim: { reason: "closed_with_balance", amount: 6400_00 } },
            { bureau: "experian", claim: { reason: "closed_with_balance" } },
            { bureau: "cibil", claim: { reason: "duplicate", account: { numberSuffix: "5120" } } },
            {
                bureau: "experian",
                claim: { reason: "status_mismatch", status: "open", otherStatus: "closed" },
            },
        ]);
    });

    test.each(["typical", "excellent", "tooNew", "noFile"])(
        "are empty for the %s file",
        async (file) => {
            user = await createUserWithFile(server, file);
            expect((await getOverview()).findings).toEqual([]);
        },
    );

    test("stay dismissed in later reports", async () => {
        await user.call(dismissFindingEndpoint, { body: closedCardTarget });
        await storeNextReport({ accounts: [{ ...closedCard, key: "new-key" }] });
        expect((await getOverview()).findings).toEqual([]);
    });
});

describe("a dispute", () => {
    test("replaces its finding", async () => {
        await createDispute(closedCardTarget);
        expect(await getOverview()).toMatchObject({
            findings: [],
            disputes: [{ status: "draft" }],
        });
    });

    test("is created once by parallel requests", async () => {
        await Promise.all([1, 2, 3].map(() => createDispute(closedCardTarget)));
        expect((await getOverview()).disputes).toHaveLength(1);
    });

    test.each([
        ["an unknown key", { ...openCardTarget, entryKey: "other" }],
        ["an error that the account does not have", { ...openCardTarget, reason: "duplicate" }],
        ["a bureau with no report", { ...openCardTarget, bureau: "experian" }],
    ])("is refused for %s", async (_label, target) => {
        await expect(createDispute(target)).rejects.toMatchObject({ code: "entry_not_in_report" });
    });

    test("cannot be changed by another user", async () => {
        const { id } = await createDispute(closedCardTarget);
        user = await server.createUser({ bureauConsent: false });
        await expect(setOutcome(id, "dismissed")).rejects.toMatchObject({ code: "not_found" });
    });

    test("about an enquiry omits its paid fields", async () => {
        await createDispute({ bureau: "cibil", reason: "enquiry_not_mine", entryKey: "enquiry-1" });
        const response = await server.app.inject({
            url: "/disputes",
            headers: { authorization: `Bearer ${user.session.token}` },
        });
        expect(response.json().disputes[0].claim.enquiry).toEqual({
            key: "enquiry-1",
            lenderName: "Nilgiri Bank",
            enquiredOn: "2026-12-15",
        });
    });

    test("is stored encrypted, as is its alert", async () => {
        await recordFiling((await createDispute(closedCardTarget)).id, "2027-01-08");
        expect(await server.dumpDatabase()).not.toContain("Sahyadri");
    });

    test("is marked corrected by a report without the error", async () => {
        await createDispute(closedCardTarget);
        await storeNextReport({ accounts: [{ ...closedCard, balance: 0 }] });
        expect((await getOverview()).disputes).toMatchObject([{ status: "corrected" }]);
    });

    test("is not corrected by the other bureau's report", async () => {
        await createDispute(closedCardTarget);
        await storeNextReport({ bureau: "experian", accounts: [] });
        expect((await getOverview()).disputes).toMatchObject([{ status: "draft" }]);
    });

    test("that was corrected does not hide the error when it returns", async () => {
        await createDispute(closedCardTarget);
        await storeNextReport({ accounts: [{ ...closedCard, balance: 0 }] });
        await storeNextReport({ accounts: [closedCard] });
        expect((await getOverview()).findings).toHaveLength(1);
    });
});

describe("the clock of a dispute filed on 8 January", () => {
    let disputeId;

    beforeEach(async () => {
        disputeId = (await createDispute(closedCardTarget)).id;
        await recordFiling(disputeId, "2027-01-08");
    });

    test.each([
        ["2027-01-08T10:00:00+05:30", "filed", 30, 0],
        ["2027-02-07T23:59:59+05:30", "filed", 0, 0],
        ["2027-02-08T00:00:00+05:30", "overdue", -1, 100_00],
        ["2027-02-19T10:00:00+05:30", "overdue", -12, 1200_00],
    ])("at %s is %s with %i days left", async (time, status, remainingDays, compensation) => {
        server.clock.setTime(time);
        expect((await getOverview()).disputes).toMatchObject([
            { status, clock: { dueOn: "2027-02-07", remainingDays, compensation } },
        ]);
    });

    test("raises no alert on day 30", async () => {
        server.clock.setTime("2027-02-07T23:59:59+05:30");
        expect(await listOverdueAlerts()).toEqual([]);
    });

    test("raises an alert on day 31", async () => {
        server.clock.setTime("2027-02-08T00:00:00+05:30");
        expect(await listOverdueAlerts()).toMatchObject([{ subjectId: disputeId }]);
    });

    test("raises its alert at once when the date is corrected to one long past", async () => {
        await recordFiling(disputeId, "2026-11-01");
        expect(await listOverdueAlerts()).toHaveLength(1);
    });

    test("raises no alert once the bureau has replied", async () => {
        await setOutcome(disputeId, "answered");
        server.clock.setTime("2027-02-08T00:00:00+05:30");
        expect(await listOverdueAlerts()).toEqual([]);
    });

    test("continues when the dispute is reopened", async () => {
        await setOutcome(disputeId, "answered");
        expect((await setOutcome(disputeId, null)).clock).toMatchObject({ filedOn: "2027-01-08" });
    });

    test.each([
        ["2027-01-09", "filing_date_future"],
        ["2026-01-07", "filing_date_too_old"],
    ])("cannot be moved to %s", async (filedOn, cause) => {
        await expect(recordFiling(disputeId, filedOn)).rejects.toMatchObject({
            details: { fieldErrors: [{ field: "filedOn", cause }] },
        });
    });
});

describe("an account marked as not the user's", () => {
    let disputeId;

    beforeEach(async () => {
        disputeId = (await createDispute(openCardTarget)).id;
    });

    test("is followed when its key changes", async () => {
        await storeNextReport({
            accounts: [{ ...openCard, key: "renamed", lenderName: "NB Ltd" }],
        });
        expect(await listDisownedKeys()).toEqual(["renamed"]);
    });

    test("is disowned at the other bureau too", async () => {
        await storeNextReport({
            bureau: "experian",
            accounts: [{ ...openCard, key: "experian-key" }],
        });
        expect(await listDisownedKeys()).toEqual(["open-card", "experian-key"]);
    });

    test("is flagged at the other bureau, which needs its own dispute", async () => {
        await storeNextReport({ bureau: "experian", accounts: [openCard] });
        expect((await getOverview()).findings[0]).toMatchObject({
            bureau: "experian",
            claim: { reason: "account_not_mine" },
        });
    });

    test.each([
        ["answered", ["open-card"]],
        ["dismissed", []],
    ])("with the outcome %s leaves %j disowned", async (outcome, expected) => {
        await setOutcome(disputeId, outcome);
        expect(await listDisownedKeys()).toEqual(expected);
    });
});
