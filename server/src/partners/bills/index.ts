export const billsSettings = {};

export function createBillNetwork(_config: object): null {
    return null;
}
