import { FILE_NAME_HEADER, UPLOAD_CONTENT_TYPE, uploadDocumentEndpoint } from "./applications";
import type { RequestOf } from "./endpoint";
import { encodeRequest } from "./wire";

export interface UploadFile {
    name: string;
    content: Uint8Array<ArrayBuffer>;
}

export function encodeUploadRequest(
    params: RequestOf<typeof uploadDocumentEndpoint>["params"],
    file: UploadFile,
) {
    return {
        ...encodeRequest(uploadDocumentEndpoint, { params }),
        headers: {
            "content-type": UPLOAD_CONTENT_TYPE,
            [FILE_NAME_HEADER]: encodeURIComponent(file.name),
        },
        body: file.content,
    };
}
