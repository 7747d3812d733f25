export function createFakeDocuments() {
    return {};
}
