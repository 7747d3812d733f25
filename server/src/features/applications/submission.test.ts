import { randomUUID } from "node:crypto";
import { discardDraftEndpoint, submitApplicationEndpoint } from "@seedhi/core/api/applications";
import { listConsentsEndpoint } from "@seedhi/core/api/consents";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { fetchLenderRecord } from "@seedhi/dev-server/standIns/lender/control";
import {
    createApplyingUser,
    addApplicationActions,
    createPartnerCard,
} from "@seedhi/dev-server/testing/applicationDriver";
import { createLoanProduct } from "@seedhi/dev-server/testing/lenderFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { describe, expect, test } from "vitest";
import { upsertLenders } from "../lenders/lenders";
import { upsertProducts } from "../lenders/products";

const server = await startTestServer();
const card = await createPartnerCard(server, { id: "everyday-card" });
const loan = { productId: "personal-loan", amount: 5_00_000_00, tenureMonths: 60 };
await createLoanProduct(server, { id: loan.productId });

describe("preview", () => {
    test("prefills the profile and masks the PAN", async () => {
        const user = await createApplyingUser(server);
        const { applicant } = await user.previewApplication(card);
        expect(applicant).toMatchObject({
            name: "Kavya Rao",
            phone: user.phone,
            maskedPan: `XXXXXX${user.profile.pan.slice(6)}`,
        });
    });

    test.each([
        [700, false],
        [800, true],
    ])(
        "for a score of 720 against a minimum of %i, approval is unlikely: %s",
        async (minScore, expected) => {
            const choice = await createPartnerCard(server, {
                id: `card-${minScore}`,
                criteria: { minScore, minCreditLimit: 50_000_00 },
            });
            const user = await createApplyingUser(server);
            expect((await user.previewApplication(choice)).isApprovalUnlikely).toBe(expected);
        },
    );

    test("shares no income for a secured card", async () => {
        const securedCard = await createPartnerCard(server, {
            id: "secured-card",
            isSecured: true,
        });
        const user = await createApplyingUser(server);
        expect(await user.previewApplication(securedCard)).toMatchObject({
            applicant: { income: null },
            sharedFields: ["name", "dob", "pan", "phone", "pincode"],
        });
    });

    test("refuses a product whose lender is not a partner", async () => {
        await upsertLenders(server.context, [
            { id: "spiti-bank", name: "Spiti Bank", kind: "bank" },
        ]);
        await upsertProducts(server.context, [
            {
                id: "spiti-card",
                lenderId: "spiti-bank",
                category: "card",
                name: "Card",
                isActive: true,
            },
        ]);
        const user = await createApplyingUser(server);
        await expect(user.previewApplication({ productId: "spiti-card" })).rejects.toMatchObject({
            code: "application_unavailable",
        });
    });
});

describe("drafts", () => {
    test("saving again updates the one draft", async () => {
        const user = await createApplyingUser(server);
        const { id } = await user.saveDraft(loan);
        await user.saveDraft({ ...loan, tenureMonths: 36 });
        expect(await user.listApplications()).toMatchObject([
            { id, status: "draft", tenureMonths: 36 },
        ]);
    });

    test("a draft tells the lender nothing", async () => {
        const { id } = await (await createApplyingUser(server)).saveDraft(card);
        await server.runQueuedJobs();
        expect(await fetchLenderRecord(server.standInUrl, id)).toBeUndefined();
    });

    test("a late save leaves the submitted application unchanged", async () => {
        const user = await createApplyingUser(server);
        const submitted = await user.submitApplication(loan);
        expect(await user.saveDraft({ ...loan, tenureMonths: 36 })).toEqual(submitted);
    });

    test("a draft can be discarded", async () => {
        const user = await createApplyingUser(server);
        await user.call(discardDraftEndpoint, { params: await user.saveDraft(card) });
        expect(await user.listApplications()).toEqual([]);
    });

    test("a submitted application cannot be discarded", async () => {
        const user = await createApplyingUser(server);
        const { id } = await user.submitApplication(card);
        await expect(user.call(discardDraftEndpoint, { params: { id } })).rejects.toMatchObject({
            code: "application_not_draft",
        });
    });

    test("only drafts are deleted after 30 idle days", async () => {
        const user = await createApplyingUser(server);
        await user.saveDraft(loan);
        await user.submitApplication(card);
        server.clock.advanceTime(30 * DAY_MS);
        await server.runScheduledJob("application-cleanup");
        expect(await user.listApplications()).toMatchObject([{ status: "submitted" }]);
    });
});

describe("submission", () => {
    test("turns the draft into a submitted application", async () => {
        const user = await createApplyingUser(server);
        const { id } = await user.saveDraft(card);
        await user.submitApplication(card);
        expect(await user.listApplications()).toMatchObject([
            { id, status: "submitted", timeline: [{ step: "submitted" }] },
        ]);
    });

    test("records a consent that names the lender and the fields", async () => {
        const user = await createApplyingUser(server);
        await user.submitApplication(card);
        expect((await user.call(listConsentsEndpoint)).consents).toMatchObject([
            {
                kind: "lender_share",
                recipientName: "Nilgiri Bank",
                sharedFields: [
                    "name",
                    "dob",
                    "pan",
                    "phone",
                    "pincode",
                    "income",
                    "employment",
                    "existing_emis",
                ],
            },
        ]);
    });

    test("is refused without consent", async () => {
        const user = await createApplyingUser(server);
        const { body, idempotencyKey } = await user.buildSubmission(card);
        const response = await server.app.inject({
            method: "POST",
            url: "/applications",
            headers: {
                authorization: `Bearer ${user.session.token}`,
                "idempotency-key": idempotencyKey,
            },
            body: { ...body, consent: false },
        });
        expect(response.json().fieldErrors).toEqual([
            { field: "consent", cause: "sharing_consent_required" },
        ]);
    });

    test("is refused until an income is declared", async () => {
        const user = addApplicationActions(server.apiUrl, await server.createUser());
        await expect(user.submitApplication(card)).rejects.toMatchObject({
            code: "application_income_required",
        });
    });

    test("is refused for a personal loan of ₹60,00,000", async () => {
        const user = await createApplyingUser(server);
        const request = await user.buildSubmission(loan);
        request.body.amount = 60_00_000_00;
        await expect(user.call(submitApplicationEndpoint, request)).rejects.toMatchObject({
            code: "loan_amount_out_of_range",
        });
    });

    test("is refused when the rate has changed since the preview", async () => {
        await createLoanProduct(server, { id: "repriced-loan" });
        const user = await createApplyingUser(server);
        const request = await user.buildSubmission({ ...loan, productId: "repriced-loan" });
        await createLoanProduct(server, {
            id: "repriced-loan",
            terms: { minRatePct: 15, maxRatePct: 15 },
        });
        await expect(user.call(submitApplicationEndpoint, request)).rejects.toMatchObject({
            code: "application_terms_changed",
        });
    });

    test("keeps its terms when the rate changes afterwards", async () => {
        await createLoanProduct(server, { id: "stored-loan" });
        const user = await createApplyingUser(server);
        const { id } = await user.submitApplication({ ...loan, productId: "stored-loan" });
        await createLoanProduct(server, {
            id: "stored-loan",
            terms: { minRatePct: 15, maxRatePct: 15 },
        });
        expect((await user.findApplication(id)).terms.quote).toMatchObject({
            ratePct: 12,
            emi: 11_122_22,
        });
    });

    test("20 parallel submits with one key all return the same application", async () => {
        const user = await createApplyingUser(server);
        const request = await user.buildSubmission(card);
        const results = await Promise.all(
            Array.from({ length: 20 }, () => user.call(submitApplicationEndpoint, request)),
        );
        const storedIds = (await user.listApplications()).map(({ id }) => id);
        expect(storedIds).toHaveLength(1);
        expect([...new Set(results.map(({ id }) => id))]).toEqual(storedIds);
    });

    test("20 parallel submits with different keys make one application", async () => {
        const user = await createApplyingUser(server);
        const { body } = await user.buildSubmission(card);
        const results = await Promise.allSettled(
            Array.from({ length: 20 }, () =>
                user.call(submitApplicationEndpoint, { body, idempotencyKey: randomUUID() }),
            ),
        );
        expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
            Array(19).fill("application_already_open"),
        );
        expect(await user.listApplications()).toHaveLength(1);
    });

    test("is possible again after a withdrawal", async () => {
        const user = await createApplyingUser(server);
        const first = await user.submitApplication(card);
        await user.withdrawApplication(first.id);
        expect((await user.submitApplication(card)).id).not.toBe(first.id);
    });
});
