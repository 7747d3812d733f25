import { randomUUID } from "node:crypto";
import {
    discardDraftEndpoint,
    listApplicationsEndpoint,
    previewApplicationEndpoint,
    saveDraftEndpoint,
    submitApplicationEndpoint,
    uploadDocumentEndpoint,
    withdrawApplicationEndpoint,
    type Application,
    type ApplicationStatus,
    type LenderStatus,
    type ProductChoice,
} from "@seedhi/core/api/applications";
import { ApiError } from "@seedhi/core/api/errors";
import { isApplicationOpen } from "@seedhi/core/rules/applicationStatus";
import { buildPreview } from "./applicationPreview";
import type { MemoryServer } from "./memoryServer";

const FIXED_INSTANT = "2027-01-08T04:30:00.000Z";

const applicationsByServer = new WeakMap<MemoryServer, Map<string, Application>>();

function changeStatus(application: Application, status: ApplicationStatus): Application {
    application.status = status;
    application.timeline.push({ step: status, occurredAt: FIXED_INSTANT });
    return application;
}

/** Acts as the lender of every submitted application. */
export function sendLenderDecision(
    server: MemoryServer,
    status: LenderStatus,
    rejection: Application["rejection"] = null,
): void {
    for (const application of applicationsByServer.get(server)?.values() ?? []) {
        if (application.status !== "submitted") continue;
        Object.assign(changeStatus(application, status), { lenderRef: "REF-1", rejection });
    }
}

export function addApplicationsRecords(server: MemoryServer): void {
    const applications = new Map<string, Application>();
    applicationsByServer.set(server, applications);

    function getApplication(id: string): Application {
        const application = applications.get(id);
        if (!application) throw new ApiError("not_found");
        return application;
    }

    function upsertDraft(choice: ProductChoice): Application {
        const application = [...applications.values()]
            .filter(isApplicationOpen)
            .find(({ productId }) => productId === choice.productId) ?? {
            ...buildPreview(choice),
            id: randomUUID(),
            status: "draft",
            amount: choice.amount ?? null,
            tenureMonths: choice.tenureMonths ?? null,
            lenderRef: null,
            grantedAmount: null,
            rejection: null,
            timeline: [],
            documents: [],
            updatedAt: FIXED_INSTANT,
        };
        applications.set(application.id, application);
        return application;
    }

    server.setHandler(listApplicationsEndpoint, () => ({
        applications: [...applications.values()],
    }));
    server.setHandler(previewApplicationEndpoint, ({ body }) => buildPreview(body));
    server.setHandler(saveDraftEndpoint, ({ body }) => upsertDraft(body));
    server.setHandler(submitApplicationEndpoint, ({ body }) =>
        changeStatus(upsertDraft(body), "submitted"),
    );
    server.setHandler(withdrawApplicationEndpoint, ({ params }) =>
        changeStatus(getApplication(params.id), "withdrawn"),
    );
    server.setHandler(discardDraftEndpoint, ({ params }) => {
        applications.delete(params.id);
        return {};
    });
    server.setHandler(uploadDocumentEndpoint, ({ params: { id, type } }) => {
        const draft = getApplication(id);
        draft.documents.push({
            type,
            fileName: "salary slip.pdf",
            mediaType: "application/pdf",
            byteCount: 245_760,
        });
        return draft;
    });
}
