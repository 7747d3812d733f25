export const browserPaymentPage = {};
