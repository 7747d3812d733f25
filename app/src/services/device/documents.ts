import { DOCUMENT_MEDIA_TYPES, MAX_DOCUMENT_BYTES } from "@seedhi/core/api/applications";
import type { UploadFile } from "@seedhi/core/api/documentUpload";
import { ApiError } from "@seedhi/core/api/errors";
import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** Resolves to undefined if the user cancels. */
export async function openDocumentPicker(): Promise<DocumentPickerAsset | undefined> {
    const { assets } = await getDocumentAsync({
        type: DOCUMENT_MEDIA_TYPES,
        copyToCacheDirectory: true,
        base64: false,
    });
    return assets?.[0];
}

/** Refuses an oversized file before reading it into memory. */
export async function readUploadFile(
    name: string,
    file: Pick<Blob, "size" | "arrayBuffer">,
): Promise<UploadFile> {
    if (file.size > MAX_DOCUMENT_BYTES) throw new ApiError("document_too_large");
    return { name, content: new Uint8Array(await file.arrayBuffer()) };
}

export const deviceDocuments = {
    pickDocument: async (): Promise<UploadFile | null> => {
        const asset = await openDocumentPicker();
        if (!asset) return null;

        // `asset.uri` is the picker's unencrypted copy in the cache, never the user's original.
        const cachedCopy = new File(asset.uri);
        try {
            return await readUploadFile(asset.name, cachedCopy);
        } finally {
            cachedCopy.delete();
        }
    },
};
