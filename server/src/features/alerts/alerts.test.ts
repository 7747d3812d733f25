import {
    getAlertSummaryEndpoint,
    listAlertsEndpoint,
    markAlertReadEndpoint,
    markAllAlertsReadEndpoint,
} from "@seedhi/core/api/alerts";
import { grantConsentEndpoint, revokeConsentEndpoint } from "@seedhi/core/api/consents";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, describe, expect, test } from "vitest";
import { updateUser } from "../profile/users";
import { storeReport } from "../score/storeReport";
import { createAlert, listAlerts } from "./service";

const server = await startTestServer();

let user;

beforeEach(async () => {
    server.clock.setTime("2027-01-08T10:00:00+05:30");
    user = await server.createUser({ bureauConsent: false });
});

const fetchAlerts = async () => (await user.call(listAlertsEndpoint)).alerts;
const fetchContents = async () => (await fetchAlerts()).map(({ content }) => content);
const getSummary = () => user.call(getAlertSummaryEndpoint);
const grantBureauConsent = () => user.call(grantConsentEndpoint, { body: { kind: "bureau_pull" } });

function createRefundAlert(dedupeKey) {
    const { userId } = user;
    return createAlert(server.context, {
        userId,
        kind: "refund",
        values: { amount: 99_00 },
        dedupeKey,
    });
}

function storeNextReport(overrides = {}) {
    server.clock.advanceTime(DAY_MS);
    return storeReport(server.context, user.userId, buildReport(overrides));
}

describe("the inbox", () => {
    test("ignores a repeated dedupe key", async () => {
        await createRefundAlert("charge-1");
        await createRefundAlert("charge-1");
        expect(await fetchContents()).toEqual([{ kind: "refund", values: { amount: 99_00 } }]);
    });

    test("counts only unread alerts", async () => {
        await createRefundAlert("charge-1");
        await createRefundAlert("charge-2");
        const [{ id }] = await fetchAlerts();
        await user.call(markAlertReadEndpoint, { params: { id } });
        expect((await getSummary()).unreadCount).toBe(1);
    });

    test("refuses to mark another user's alert", async () => {
        await createRefundAlert("charge-1");
        const [{ id }] = await fetchAlerts();
        const otherUser = await server.createUser({ bureauConsent: false });
        await expect(
            otherUser.call(markAlertReadEndpoint, { params: { id } }),
        ).rejects.toMatchObject({
            code: "not_found",
        });
    });

    test("of a locked account receives nothing", async () => {
        await updateUser(server.context, user.userId, { deletionRequestedAt: server.clock.now() });
        await createRefundAlert("charge-1");
        expect(await listAlerts(server.context, user.userId)).toEqual([]);
    });

    test("drops alerts that are over a year old", async () => {
        await createRefundAlert("charge-1");
        server.clock.advanceTime(366 * DAY_MS);
        await createRefundAlert("charge-2");
        await server.runScheduledJob("alerts-cleanup");
        expect(await listAlerts(server.context, user.userId)).toHaveLength(1);
    });
});

describe("a stored report", () => {
    test("raises only the score when it is the first", async () => {
        await storeNextReport({ enquiries: [buildEnquiry()] });
        expect(await fetchContents()).toEqual([
            { kind: "new_score", values: { bureau: "cibil", score: 720, change: null } },
        ]);
    });

    test("raises no score alert when it has no score", async () => {
        await storeNextReport({ score: null });
        expect(await fetchContents()).toEqual([]);
    });

    test("raises an alert for each late payment, new account and new enquiry", async () => {
        await storeNextReport();
        const subjectId = await storeNextReport({
            score: 668,
            accounts: [
                buildAccount({
                    paymentHistory: [{ month: "2026-12", daysPastDue: 31, assetClass: null }],
                }),
                buildAccount({ key: "account-2", numberSuffix: "9032", openedOn: "2026-12-20" }),
            ],
            enquiries: [buildEnquiry()],
        });
        expect((await fetchAlerts()).slice(0, -1)).toMatchObject([
            { subjectId, content: { kind: "new_score", values: { score: 668, change: -52 } } },
            { subjectId, content: { kind: "late_payment", values: { numberSuffix: "4417" } } },
            { subjectId, content: { kind: "new_account", values: { numberSuffix: "9032" } } },
            { subjectId, content: { kind: "new_enquiry", values: { enquiredOn: "2026-12-15" } } },
        ]);
    });
});

describe("a bureau consent that ends on 8 July", () => {
    const noticeTime = new Date("2027-06-24T00:00:00+05:30");
    let consent;

    beforeEach(async () => {
        consent = await grantBureauConsent();
    });

    test("is listed as upcoming, and not as unread, until 14 days before", async () => {
        expect(await getSummary()).toEqual({
            unreadCount: 0,
            upcoming: [{ kind: "consent_expiring", dueAt: noticeTime.toISOString() }],
        });
    });

    test("raises an unread alert even if all alerts were marked read earlier", async () => {
        await user.call(markAllAlertsReadEndpoint);
        server.clock.setTime(noticeTime);
        expect(await listAlerts(server.context, user.userId)).toMatchObject([
            {
                isRead: false,
                content: { kind: "consent_expiring", values: { expiresAt: consent.expiresAt } },
            },
        ]);
    });

    test("raises no alert after renewal", async () => {
        server.clock.advanceTime(20 * DAY_MS);
        await grantBureauConsent();
        server.clock.setTime(noticeTime);
        expect(await listAlerts(server.context, user.userId)).toEqual([]);
    });

    test("raises no alert after revocation", async () => {
        await user.call(revokeConsentEndpoint, { params: { id: consent.id } });
        expect((await getSummary()).upcoming).toEqual([]);
    });
});
