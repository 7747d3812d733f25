export function createFakeNotifications() {
    return {};
}
