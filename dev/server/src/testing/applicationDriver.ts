import { randomUUID } from "node:crypto";
import {
    listApplicationsEndpoint,
    previewApplicationEndpoint,
    saveDraftEndpoint,
    submitApplicationEndpoint,
    uploadDocumentEndpoint,
    withdrawApplicationEndpoint,
    type ProductChoice,
} from "@seedhi/core/api/applications";
import { encodeUploadRequest } from "@seedhi/core/api/documentUpload";
import type { DocumentType } from "@seedhi/core/api/lenders";
import { decodeResponse } from "@seedhi/core/api/wire";
import { saveCards } from "@seedhi/server/features/cards/store";
import type { SignedInUser } from "./apiClient";
import { createApplicant } from "./applicantFixtures";
import { buildCard } from "./cardFixtures";
import { SAMPLE_PDF } from "./documentFixtures";
import { createPartnerProduct } from "./lenderFixtures";
import type { TestServer } from "./testServer";

/** Stores a partner's card with its terms and its lender's policy. */
export async function createPartnerCard(
    server: TestServer,
    fixture: Parameters<typeof createPartnerProduct>[1],
): Promise<ProductChoice> {
    const { id, name, lender } = await createPartnerProduct(server, fixture);
    await saveCards(server.context, [
        buildCard({ id, name, issuerId: lender.id, issuerName: lender.name }),
    ]);
    // `saveCards` has overwritten the product's `isSecured`.
    await createPartnerProduct(server, fixture);
    return { productId: id };
}

/** Adds the actions of the application journey to `user`. */
export function addApplicationActions<User extends SignedInUser>(apiUrl: string, user: User) {
    const { call, session } = user;
    const previewApplication = (body: ProductChoice) => call(previewApplicationEndpoint, { body });
    const listApplications = async () => (await call(listApplicationsEndpoint)).applications;

    async function buildSubmission(choice: ProductChoice) {
        const { termsVersion } = await previewApplication(choice);
        return {
            idempotencyKey: randomUUID(),
            body: { ...choice, termsVersion, consent: true as const },
        };
    }

    return {
        ...user,
        previewApplication,
        listApplications,
        buildSubmission,
        saveDraft: (body: ProductChoice) => call(saveDraftEndpoint, { body }),
        submitApplication: async (choice: ProductChoice) =>
            call(submitApplicationEndpoint, await buildSubmission(choice)),
        withdrawApplication: (id: string) => call(withdrawApplicationEndpoint, { params: { id } }),
        findApplication: async (id: string) =>
            (await listApplications()).find((application) => application.id === id),
        uploadDocument: async (
            id: string,
            type: DocumentType,
            content: Uint8Array<ArrayBuffer> = SAMPLE_PDF,
            name = "salary slip.pdf",
        ) => {
            const { url, headers, ...init } = encodeUploadRequest({ id, type }, { name, content });
            const response = await fetch(apiUrl + url, {
                ...init,
                headers: { ...headers, authorization: `Bearer ${session.token}` },
            });
            return decodeResponse(uploadDocumentEndpoint, response.status, await response.json());
        },
    };
}

export async function createApplyingUser(server: TestServer) {
    return addApplicationActions(server.apiUrl, await createApplicant(server));
}

/** Submits as a new user, and delivers the application to the lender stand-in. */
export async function createDeliveredApplication(server: TestServer, choice: ProductChoice) {
    const user = await createApplyingUser(server);
    const { id } = await user.submitApplication(choice);
    await server.runQueuedJobs();
    return { user, id };
}
