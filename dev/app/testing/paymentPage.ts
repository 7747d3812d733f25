export function createFakePaymentPage() {
    return {};
}
