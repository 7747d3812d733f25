import { randomUUID } from "node:crypto";
import { getOffersEndpoint } from "@seedhi/core/api/offers";
import { MINUTE_MS } from "@seedhi/core/rules/calendar";
import { deriveWebhookSecret } from "@seedhi/dev-server/seed/lenders";
import {
    fetchLenderRecord,
    sendFirmOffer,
    sendLenderStatus,
} from "@seedhi/dev-server/standIns/lender/control";
import { postLenderWebhook } from "@seedhi/dev-server/standIns/lender/signedRequests";
import {
    createApplyingUser,
    createDeliveredApplication,
    createPartnerCard,
} from "@seedhi/dev-server/testing/applicationDriver";
import { createLoanProduct } from "@seedhi/dev-server/testing/lenderFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { describe, expect, test } from "vitest";
import { listAlerts } from "../alerts/service";
import { rotateWebhookSecret } from "../lenders/partners";
import { findApplication } from "./store";

const server = await startTestServer();
const card = await createPartnerCard(server, { id: "everyday-card" });
const loan = { productId: "personal-loan", amount: 5_00_000_00, tenureMonths: 60 };
await createLoanProduct(server, { id: loan.productId });
await createPartnerCard(server, { id: "konark-card", lenderId: "konark-bank" });

async function postStatus(applicationId, data, { lenderId = "nilgiri-bank", ...options } = {}) {
    const event = {
        type: "application.updated",
        timestamp: server.clock.now(),
        data: { applicationId, reference: "REF-1", ...data },
    };
    return (await postLenderWebhook(server.apiUrl, lenderId, event, options)).status;
}

async function sendStatuses(id, statuses) {
    for (const status of statuses) await sendLenderStatus(server.standInUrl, id, { status });
}

/** `steps` omits `submitted` and `received`, which every delivered application has. */
async function readState(id) {
    const { status, timeline, flag } = await findApplication(server.context, id);
    return { status, steps: timeline.slice(2).map(({ step }) => step), flag };
}

describe("status webhooks", () => {
    test("move a loan through to disbursed", async () => {
        const { id } = await createDeliveredApplication(server, loan);
        const steps = ["under_review", "approved", "disbursed"];
        await sendStatuses(id, steps);
        expect(await readState(id)).toEqual({ status: "disbursed", steps, flag: null });
    });

    test("raise one alert for a change, however often it is reported", async () => {
        const { user, id } = await createDeliveredApplication(server, card);
        await sendStatuses(id, ["approved", "approved"]);
        const alerts = await listAlerts(server.context, user.userId);
        expect(alerts.filter(({ subjectId }) => subjectId === id)).toMatchObject([
            { content: { kind: "application_update", values: { status: "approved" } } },
        ]);
    });

    test("give the user a rejection's reason", async () => {
        const { user, id } = await createDeliveredApplication(server, card);
        await postStatus(id, {
            status: "rejected",
            reasonCode: "documents",
            reason: "The scan is unreadable.",
        });
        expect((await user.findApplication(id)).rejection).toEqual({
            code: "documents",
            reason: "The scan is unreadable.",
        });
    });

    test("count once when repeated in parallel", async () => {
        const { id } = await createDeliveredApplication(server, card);
        const command = { status: "approved", webhookId: randomUUID() };
        await Promise.all(
            Array.from({ length: 8 }, () => sendLenderStatus(server.standInUrl, id, command)),
        );
        expect((await readState(id)).steps).toEqual(["approved"]);
    });

    test("never move an application back when they arrive out of order", async () => {
        const { id } = await createDeliveredApplication(server, loan);
        await sendStatuses(id, ["disbursed", "approved", "under_review"]);
        expect(await readState(id)).toEqual({
            status: "disbursed",
            steps: ["disbursed"],
            flag: null,
        });
    });

    test("keep the first decision and flag a contrary one", async () => {
        const { id } = await createDeliveredApplication(server, card);
        await sendStatuses(id, ["approved", "rejected"]);
        expect(await readState(id)).toEqual({
            status: "approved",
            steps: ["approved"],
            flag: "conflicting_decisions",
        });
    });

    test("verify with the previous secret during a rotation", async () => {
        const choice = await createPartnerCard(server, {
            id: "hampi-card",
            lenderId: "hampi-bank",
        });
        await rotateWebhookSecret(server.context, "hampi-bank", 24);
        const { id } = await createDeliveredApplication(server, choice);
        expect(await postStatus(id, { status: "approved" }, { lenderId: "hampi-bank" })).toBe(200);
    });
});

describe("a refused webhook changes nothing", () => {
    test.each([
        ["forged", { secret: deriveWebhookSecret("forger") }, 401],
        ["stale", { signedAt: new Date(Date.now() - 6 * MINUTE_MS) }, 401],
        [
            "signed with another lender's secret",
            { secret: deriveWebhookSecret("konark-bank") },
            401,
        ],
        ["from an unknown lender", { lenderId: "unknown-bank" }, 401],
        ["from another lender", { lenderId: "konark-bank" }, 404],
    ])("%s", async (_description, options, expectedStatus) => {
        const { id } = await createDeliveredApplication(server, card);
        expect(await postStatus(id, { status: "approved" }, options)).toBe(expectedStatus);
        expect(await readState(id)).toEqual({ status: "submitted", steps: [], flag: null });
    });

    test.each([
        ["a rejection without a reason", { status: "rejected" }],
        ["a status that only the user can set", { status: "withdrawn" }],
    ])("%s", async (_description, data) => {
        const { id } = await createDeliveredApplication(server, card);
        expect(await postStatus(id, data)).toBe(422);
        expect((await readState(id)).status).toBe("submitted");
    });

    test.each([
        ["application/json", "{}", 401],
        ["text/plain", "{}", 415],
        [undefined, undefined, 422],
    ])("an unsigned request of type %s", async (contentType, body, expectedStatus) => {
        const headers = contentType && { "content-type": contentType };
        const response = await server.app.inject({
            method: "POST",
            url: "/lenders/nilgiri-bank/webhooks",
            headers,
            body,
        });
        expect(response.statusCode).toBe(expectedStatus);
    });
});

describe("withdrawal and the lender's decision", () => {
    const APPROVED_STATE = { status: "approved", steps: ["approved"], flag: null };
    const WITHDRAWN_STATE = {
        status: "withdrawn",
        steps: ["withdrawn", "approved"],
        flag: "approved_after_withdrawal",
    };

    test("an approved application cannot be withdrawn", async () => {
        const { user, id } = await createDeliveredApplication(server, card);
        await sendStatuses(id, ["approved"]);
        await expect(user.withdrawApplication(id)).rejects.toMatchObject({
            code: "application_not_withdrawable",
        });
    });

    test("an approval after a withdrawal is put on the timeline once and flagged", async () => {
        const { user, id } = await createDeliveredApplication(server, card);
        await user.withdrawApplication(id);
        await sendStatuses(id, ["approved", "approved"]);
        expect(await readState(id)).toEqual(WITHDRAWN_STATE);
    });

    test("a loan disbursed after a withdrawal shows as disbursed and is flagged", async () => {
        const { user, id } = await createDeliveredApplication(server, loan);
        await user.withdrawApplication(id);
        await sendStatuses(id, ["disbursed"]);
        expect(await readState(id)).toEqual({
            status: "disbursed",
            steps: ["withdrawn", "disbursed"],
            flag: "disbursed_after_withdrawal",
        });
    });

    test(
        "a withdrawal racing an approval ends in the state that the user was told",
        { repeats: 9 },
        async () => {
            const { user, id } = await createDeliveredApplication(server, card);
            const [, withdrawal] = await Promise.allSettled([
                postStatus(id, { status: "approved" }),
                user.withdrawApplication(id),
            ]);
            expect(await readState(id)).toEqual(
                withdrawal.status === "fulfilled" ? WITHDRAWN_STATE : APPROVED_STATE,
            );
        },
    );
});

describe("firm offers", () => {
    function buildOffer({ phone, profile }, overrides = {}) {
        return {
            lenderId: "nilgiri-bank",
            productId: loan.productId,
            phone,
            pan: profile.pan,
            ...overrides,
        };
    }

    const listOffers = async (user) =>
        (await user.call(getOffersEndpoint)).offers.filter(
            ({ status }) => status === "pre_approved",
        );

    test("a firm offer makes the product pre-approved", async () => {
        const user = await createApplyingUser(server);
        await sendFirmOffer(server.standInUrl, buildOffer(user));
        expect(await listOffers(user)).toMatchObject([
            { productId: loan.productId, firmOffer: { amountMax: 5_00_000_00 } },
        ]);
    });

    test("an application under a firm offer carries its rate", async () => {
        const user = await createApplyingUser(server);
        await sendFirmOffer(server.standInUrl, buildOffer(user, { ratePct: 10.49 }));
        const { id } = await user.submitApplication(loan);
        await server.runQueuedJobs();
        expect((await fetchLenderRecord(server.standInUrl, id)).submission).toMatchObject({
            isFirmOffer: true,
            loan: { ratePct: 10.49 },
        });
    });

    test("an offer whose PAN is not the user's is acknowledged and dropped", async () => {
        const user = await createApplyingUser(server);
        await sendFirmOffer(server.standInUrl, buildOffer(user, { pan: "ABCPE1234F" }));
        expect(await listOffers(user)).toEqual([]);
    });

    test("a lender cannot offer another lender's product", async () => {
        const offer = buildOffer(await createApplyingUser(server), { lenderId: "konark-bank" });
        await expect(sendFirmOffer(server.standInUrl, offer)).rejects.toThrow("HTTP 404");
    });

    test("an older offer that arrives late does not replace a newer one", async () => {
        const user = await createApplyingUser(server);
        await sendFirmOffer(server.standInUrl, buildOffer(user));
        const response = await postLenderWebhook(server.apiUrl, "nilgiri-bank", {
            type: "offer.created",
            timestamp: "2027-01-01T10:00:00+05:30",
            data: buildOffer(user, { amountMax: "900000", expiresOn: "2027-03-01" }),
        });
        expect(response.status).toBe(200);
        expect(await listOffers(user)).toMatchObject([{ firmOffer: { amountMax: 5_00_000_00 } }]);
    });
});
