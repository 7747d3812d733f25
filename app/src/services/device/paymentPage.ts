export const devicePaymentPage = {};
