import type { DeviceServices } from "@seedhi/app/src/services/device";
import { openDocumentPicker, readUploadFile } from "@seedhi/app/src/services/device/documents";

/** expo-file-system has no web implementation, so the preview reads the browser's own `File`. */
export const browserDocuments: DeviceServices["documents"] = {
    pickDocument: async () => {
        const asset = await openDocumentPicker();
        return asset?.file ? readUploadFile(asset.name, asset.file) : null;
    },
};
