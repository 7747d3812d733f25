import type { TextFile } from "@seedhi/app/src/services/device/fileExport";

export function createFakeFileExport() {
    return { saveFile: jest.fn((_file: TextFile) => Promise.resolve(true)) };
}
