import {
    getDocumentEndpoint,
    MAX_DOCUMENT_BYTES,
    MAX_STORED_DOCUMENT_BYTES,
    removeDocumentEndpoint,
} from "@seedhi/core/api/applications";
import { listConsentsEndpoint, revokeConsentEndpoint } from "@seedhi/core/api/consents";
import { exportDataEndpoint } from "@seedhi/core/api/privacy";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { fetchLenderRecord, sendLenderStatus } from "@seedhi/dev-server/standIns/lender/control";
import { fetchDocumentAsLender } from "@seedhi/dev-server/standIns/lender/signedRequests";
import {
    createApplyingUser,
    createPartnerCard,
} from "@seedhi/dev-server/testing/applicationDriver";
import { SAMPLE_PDF, SAMPLE_PNG } from "@seedhi/dev-server/testing/documentFixtures";
import { startTestServer } from "@seedhi/dev-server/testing/testServer";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { applicationDocuments } from "./tables";

const server = await startTestServer();
const type = "income_proof";
const card = await createPartnerCard(server, { id: "premium-card", requiredDocuments: [type] });

async function createDraft() {
    const user = await createApplyingUser(server);
    return { user, id: (await user.saveDraft(card)).id };
}

async function createDraftWithDocument() {
    const { user, id } = await createDraft();
    await user.uploadDocument(id, type);
    return { user, id };
}

async function deliverWithDocument() {
    const { user, id } = await createDraftWithDocument();
    await user.submitApplication(card);
    await server.runQueuedJobs();
    const { submission } = await fetchLenderRecord(server.standInUrl, id);
    return { user, id, url: submission.documents[0].url };
}

test("a document's content and name are encrypted at rest", async () => {
    await createDraftWithDocument();
    expect((await server.dumpDatabase()).match(/salary slip/i)).toBeNull();
});

test.each([
    ["application/pdf", SAMPLE_PDF],
    ["image/png", SAMPLE_PNG],
    ["image/jpeg", Buffer.from("ffd8ffe000104a46494600010100", "hex")],
])("%s is recognized by content, whatever the file name", async (mediaType, content) => {
    const { user, id } = await createDraft();
    const { documents } = await user.uploadDocument(id, type, content, "वेतन पर्ची 100%.txt");
    expect(documents).toEqual([
        { type, mediaType, fileName: "वेतन पर्ची 100%.txt", byteCount: content.length },
    ]);
});

test.each([
    ["a web page", Buffer.from("<html><body>Salary</body></html>")],
    ["a GIF", Buffer.from("GIF89a\x01\x00\x01\x00")],
    ["a truncated PNG", SAMPLE_PNG.subarray(0, 10)],
    ["an empty file", Buffer.alloc(0)],
])("%s named as a PDF is refused", async (_description, content) => {
    const { user, id } = await createDraft();
    await expect(user.uploadDocument(id, type, content)).rejects.toMatchObject({
        code: "document_format_unsupported",
    });
});

test("a document of exactly 10 MB is accepted", async () => {
    const { user, id } = await createDraft();
    const { documents } = await user.uploadDocument(
        id,
        type,
        Buffer.concat([SAMPLE_PDF], MAX_DOCUMENT_BYTES),
    );
    expect(documents).toMatchObject([{ byteCount: 10_485_760 }]);
});

test("a document one byte over 10 MB is refused", async () => {
    const { user, id } = await createDraft();
    const response = await server.app.inject({
        method: "PUT",
        url: `/applications/${id}/documents/${type}`,
        headers: {
            authorization: `Bearer ${user.session.token}`,
            "content-type": "application/octet-stream",
        },
        body: Buffer.concat([SAMPLE_PDF], MAX_DOCUMENT_BYTES + 1),
    });
    expect(response.statusCode).toBe(413);
});

test("a second upload replaces the first", async () => {
    const { user, id } = await createDraftWithDocument();
    const { documents } = await user.uploadDocument(id, type, SAMPLE_PNG);
    expect(documents).toMatchObject([{ mediaType: "image/png" }]);
});

test("a document that the lender does not require is refused", async () => {
    const { user, id } = await createDraft();
    await expect(user.uploadDocument(id, "property_papers")).rejects.toMatchObject({
        code: "validation_failed",
    });
});

test("submission is refused once a required document is removed", async () => {
    const { user, id } = await createDraftWithDocument();
    await user.call(removeDocumentEndpoint, { params: { id, type } });
    await expect(user.submitApplication(card)).rejects.toMatchObject({
        code: "application_documents_missing",
    });
});

test("a submitted application's documents cannot change", async () => {
    const { user, id } = await deliverWithDocument();
    await expect(user.uploadDocument(id, type)).rejects.toMatchObject({
        code: "application_not_draft",
    });
});

test("the owner reads the document back", async () => {
    const { user, id } = await createDraftWithDocument();
    const { base64Content } = await user.call(getDocumentEndpoint, { params: { id, type } });
    expect(base64Content).toBe(SAMPLE_PDF.toString("base64"));
});

test.each([
    ["read", (user, id) => user.call(getDocumentEndpoint, { params: { id, type } })],
    ["replace", (user, id) => user.uploadDocument(id, type)],
    ["remove", (user, id) => user.call(removeDocumentEndpoint, { params: { id, type } })],
])("another user cannot %s the document", async (_action, sendRequest) => {
    const { id } = await createDraftWithDocument();
    await expect(sendRequest(await createApplyingUser(server), id)).rejects.toMatchObject({
        code: "not_found",
    });
});

test("the application's lender downloads the document", async () => {
    const { url } = await deliverWithDocument();
    const response = await fetchDocumentAsLender("nilgiri-bank", url);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(SAMPLE_PDF);
});

test("the document's URL is refused without a signature", async () => {
    const { url } = await deliverWithDocument();
    expect((await fetch(url)).status).toBe(401);
});

test("another lender cannot download the document", async () => {
    await createPartnerCard(server, { id: "konark-card", lenderId: "konark-bank" });
    const { url } = await deliverWithDocument();
    const response = await fetchDocumentAsLender(
        "konark-bank",
        url.replace("nilgiri-bank", "konark-bank"),
    );
    expect(response.status).toBe(404);
});

test("the lender cannot download a draft's document", async () => {
    const { id } = await createDraftWithDocument();
    const url = `${server.apiUrl}/lenders/nilgiri-bank/applications/${id}/documents/${type}`;
    expect((await fetchDocumentAsLender("nilgiri-bank", url)).status).toBe(404);
});

test("the lender loses access when consent is revoked after approval", async () => {
    const { user, id, url } = await deliverWithDocument();
    await sendLenderStatus(server.standInUrl, id, { status: "approved" });
    const [consent] = (await user.call(listConsentsEndpoint)).consents;
    await user.call(revokeConsentEndpoint, { params: consent });
    expect((await fetchDocumentAsLender("nilgiri-bank", url)).status).toBe(404);
});

test("a withdrawal deletes the documents", async () => {
    const { user, id } = await deliverWithDocument();
    expect((await user.withdrawApplication(id)).documents).toEqual([]);
});

test.each([
    ["approved", 0],
    ["under_review", 1],
])("30 days after a card is %s, %i documents remain", async (status, expectedCount) => {
    const { user, id } = await deliverWithDocument();
    await sendLenderStatus(server.standInUrl, id, { status });
    server.clock.advanceTime(30 * DAY_MS);
    await server.runScheduledJob("application-cleanup");
    expect((await user.findApplication(id)).documents).toHaveLength(expectedCount);
});

test("the data export includes a document's content", async () => {
    const { user } = await createDraftWithDocument();
    expect((await user.call(exportDataEndpoint)).records.application_documents).toMatchObject([
        { contentBase64: SAMPLE_PDF.toString("base64") },
    ]);
});

test("an upload past the user's storage limit is refused", async () => {
    const { user, id } = await createDraftWithDocument();
    await server.context.db
        .update(applicationDocuments)
        .set({ byteCount: MAX_STORED_DOCUMENT_BYTES })
        .where(eq(applicationDocuments.applicationId, id));
    const otherDraft = await user.saveDraft(
        await createPartnerCard(server, { id: "other-premium-card", requiredDocuments: [type] }),
    );
    await expect(user.uploadDocument(otherDraft.id, type)).rejects.toMatchObject({
        code: "document_storage_full",
    });
});
