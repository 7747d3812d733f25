import type { UploadFile } from "@seedhi/core/api/documentUpload";
import { SAMPLE_PDF } from "@seedhi/dev-server/testing/documentFixtures";

export function createFakeDocuments() {
    return {
        pickDocument: jest.fn(() =>
            Promise.resolve<UploadFile | null>({ name: "salary slip.pdf", content: SAMPLE_PDF }),
        ),
    };
}
