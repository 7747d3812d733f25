export function createLocalSubscriptionService() {
    return {};
}
