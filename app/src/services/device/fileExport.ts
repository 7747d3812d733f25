import { Directory } from "expo-file-system";

export interface TextFile {
    name: string;
    mimeType: string;
    content: string;
}

// The codes with which Android and iOS reject when the user dismisses the picker.
const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

function isCancellation(error: unknown): boolean {
    return (
        error instanceof Error && "code" in error && CANCELLATION_CODES.includes(String(error.code))
    );
}

export const deviceFileExport = {
    /**
     * Writes `file` to a directory that the user picks, and resolves to false if they cancel.
     * A share sheet would need an unencrypted copy in the app's cache.
     */
    saveFile: async ({ name, mimeType, content }: TextFile): Promise<boolean> => {
        try {
            const directory = await Directory.pickDirectoryAsync();
            directory.createFile(name, mimeType).write(content);
            return true;
        } catch (error) {
            if (isCancellation(error)) return false;
            throw error;
        }
    },
};
