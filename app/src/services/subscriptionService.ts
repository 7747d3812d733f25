export function createSubscriptionService() {
    return {};
}
