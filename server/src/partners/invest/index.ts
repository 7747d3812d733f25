export const investSettings = {};

export function createInvestmentPlatform(_config: object): null {
    return null;
}
