import { getAlertSummaryEndpoint, listAlertsEndpoint } from "@seedhi/core/api/alerts";
import { getHealthReportEndpoint } from "@seedhi/core/api/healthReport";
import {
    cancelSubscriptionEndpoint,
    getSubscriptionEndpoint,
    restoreSubscriptionEndpoint,
} from "@seedhi/core/api/subscription";
import { controlCharge } from "@seedhi/dev-server/standIns/payments/control";
import { createUserWithFile } from "@seedhi/dev-server/testing/scoreDriver";
import { startPurchase, subscribeUser } from "@seedhi/dev-server/testing/subscriptionDriver";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { beforeEach, describe, expect, test } from "vitest";
import { getChargeRow } from "../payments/service";
import { updateUser } from "../profile/users";

const server = await startTestServer();
const serverWithoutPayments = await startTestServer({
    PAYMENTS_URL: "",
    PAYMENTS_API_KEY: "",
    PAYMENTS_WEBHOOK_SECRET: "",
});

let user;

beforeEach(async () => {
    server.clock.setTime("2027-01-08T10:00:00+05:30");
    user = await createUserWithFile(server, "damaged");
});

const getSubscription = () => user.call(getSubscriptionEndpoint);
const getReport = (bureau?) => user.call(getHealthReportEndpoint, { query: { bureau } });
const expectRefusal = () =>
    expect(getReport()).rejects.toMatchObject({ code: "subscription_required" });

async function listRenewalAlerts() {
    const { alerts } = await user.call(listAlertsEndpoint);
    return alerts
        .map(({ content }) => content)
        .filter(({ kind }) => kind.startsWith("subscription"));
}

describe("a purchase", () => {
    test("is offered at the configured price", async () => {
        expect(await getSubscription()).toMatchObject({
            status: "none",
            price: 99_00,
            canPurchase: true,
        });
    });

    test("gives no access until it is paid", async () => {
        await startPurchase(user);
        await expectRefusal();
    });

    test("is active for 30 days once paid", async () => {
        const { reference } = await subscribeUser(server, user);
        expect(await getSubscription()).toMatchObject({
            status: "active",
            periodEnd: "2027-02-07",
            externalId: reference,
        });
    });

    test("that is declined leaves the user unsubscribed", async () => {
        const charge = await startPurchase(user);
        await controlCharge(server.standInUrl, charge.id, { status: "declined" });
        expect(await getSubscription()).toMatchObject({
            status: "none",
            charge: { status: "failed", failureReason: "declined" },
        });
        await expectRefusal();
    });

    test("made in parallel with different keys creates one charge", async () => {
        const charges = await Promise.all([1, 2, 3, 4].map(() => startPurchase(user)));
        expect(new Set(charges.map(({ id }) => id)).size).toBe(1);
    });

    test("repeated with its key after payment returns the paid charge", async () => {
        const charge = await startPurchase(user, "key-1");
        await controlCharge(server.standInUrl, charge.id, { status: "paid" });
        expect(await startPurchase(user, "key-1")).toMatchObject({ id: charge.id, status: "paid" });
    });

    test("counts once when its event is delivered twice", async () => {
        const charge = await subscribeUser(server, user);
        await controlCharge(server.standInUrl, charge.id, { status: "paid" });
        expect((await getSubscription()).periodEnd).toBe("2027-02-07");
    });

    test("whose event was lost is found by restore", async () => {
        const charge = await startPurchase(user);
        await controlCharge(server.standInUrl, charge.id, { status: "paid", sendsEvent: false });
        expect((await user.call(restoreSubscriptionEndpoint)).status).toBe("active");
    });

    test("that is refunded ends access", async () => {
        const charge = await subscribeUser(server, user);
        await controlCharge(server.standInUrl, charge.id, { status: "refunded" });
        await expectRefusal();
    });

    test("paid after the account was locked is refunded", async () => {
        const charge = await startPurchase(user);
        await updateUser(server.context, user.userId, { deletionRequestedAt: server.clock.now() });
        await controlCharge(server.standInUrl, charge.id, { status: "paid" });
        await server.runQueuedJobs();
        expect((await getChargeRow(server.context, charge.id)).status).toBe("refunded");
    });

    test("is refused to a user with no credit report", async () => {
        const newUser = await createUserWithFile(server, "noFile");
        await expect(startPurchase(newUser)).rejects.toMatchObject({
            code: "credit_report_required",
        });
    });

    test("is unavailable without a payment partner", async () => {
        user = await createUserWithFile(serverWithoutPayments, "typical");
        expect((await getSubscription()).price).toBeNull();
        await expect(startPurchase(user)).rejects.toMatchObject({ code: "payments_unavailable" });
    });
});

describe("a period that ends on 7 February", () => {
    beforeEach(async () => {
        await subscribeUser(server, user);
    });

    test.each([
        ["its last day", "2027-02-07T23:59:59+05:30", "active"],
        ["day 1 past due", "2027-02-08T00:00:00+05:30", "past_due"],
        ["day 7 past due", "2027-02-14T23:59:59+05:30", "past_due"],
    ])("gives access on %s", async (_label, time, status) => {
        server.clock.setTime(time);
        expect((await getSubscription()).status).toBe(status);
        expect((await getReport()).totals.score).toBe(584);
    });

    test("gives no access on day 8 past due", async () => {
        server.clock.setTime("2027-02-15T00:00:00+05:30");
        expect((await getSubscription()).status).toBe("expired");
        await expectRefusal();
    });

    test("gives access to its last day when cancelled", async () => {
        await user.call(cancelSubscriptionEndpoint);
        server.clock.setTime("2027-02-07T23:59:59+05:30");
        expect((await getSubscription()).status).toBe("cancelled");
        expect((await getReport()).totals.score).toBe(584);
    });

    test("has no grace days when cancelled", async () => {
        await user.call(cancelSubscriptionEndpoint);
        server.clock.setTime("2027-02-08T00:00:00+05:30");
        await expectRefusal();
    });

    test("cannot be bought again before its last days", async () => {
        server.clock.setTime("2027-02-03T23:59:59+05:30");
        await expect(startPurchase(user)).rejects.toMatchObject({
            code: "subscription_already_active",
        });
    });

    test.each([
        ["2027-02-04", "2027-03-09"],
        ["2027-02-12", "2027-03-14"],
    ])("renewed on %s then ends on %s", async (renewedOn, periodEnd) => {
        server.clock.setTime(`${renewedOn}T10:00:00+05:30`);
        await subscribeUser(server, user);
        expect(await getSubscription()).toMatchObject({ status: "active", periodEnd });
    });

    test("is unaffected by a declined renewal", async () => {
        server.clock.setTime("2027-02-05T10:00:00+05:30");
        const charge = await startPurchase(user);
        await controlCharge(server.standInUrl, charge.id, { status: "declined" });
        expect(await getSubscription()).toMatchObject({
            status: "active",
            periodEnd: "2027-02-07",
        });
    });

    test("raises alerts that offer renewal", async () => {
        server.clock.setTime("2027-02-08T00:00:00+05:30");
        expect(await listRenewalAlerts()).toEqual([
            { kind: "subscription_past_due", values: { accessEnd: "2027-02-14" } },
            { kind: "subscription_ending", values: { periodEnd: "2027-02-07" } },
        ]);
    });

    test("has no renewal reminders when cancelled", async () => {
        await user.call(cancelSubscriptionEndpoint);
        const { upcoming } = await user.call(getAlertSummaryEndpoint);
        expect(upcoming.map(({ kind }) => kind)).toEqual(["consent_expiring"]);
    });
});

describe("the report", () => {
    test("is refused to a non-subscriber", expectRefusal);

    test("describes the requested bureau beside the other", async () => {
        await subscribeUser(server, user);
        expect(await getReport("experian")).toMatchObject({
            totals: { bureau: "experian", score: 602, accountCount: 8 },
            comparison: { otherTotals: { bureau: "cibil", score: 584, accountCount: 9 } },
        });
    });

    test("gives each account its own tips", async () => {
        await subscribeUser(server, user);
        const { accounts } = await getReport();
        const tips = accounts.flatMap(({ numberSuffix, tips }) =>
            tips.map(({ code }) => `${numberSuffix} ${code}`),
        );
        expect(tips.sort()).toEqual([
            "0874 written_off",
            "0962 settled",
            "3391 closed_with_balance",
            "5120 duplicate",
            "5519 missing_limit",
            "7706 overdue",
            "8845 late_payment",
            "8845 shared_liability",
        ]);
    });
});
