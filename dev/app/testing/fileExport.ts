export function createFakeFileExport() {
    return {};
}
