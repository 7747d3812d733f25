export function createFakePaymentPage() {
    return { openCheckout: jest.fn((_checkoutUrl: string) => Promise.resolve()) };
}
