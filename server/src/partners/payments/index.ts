export const paymentsSettings = {};

export function createPaymentGateway(_config: object): null {
    return null;
}
