import type { DeviceServices } from "@seedhi/app/src/services/device";

/** expo-file-system has no web implementation, so the preview downloads the file. */
export const browserFileExport: DeviceServices["fileExport"] = {
    saveFile: ({ name, mimeType, content }) => {
        const link = document.createElement("a");
        link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
        return Promise.resolve(true);
    },
};
