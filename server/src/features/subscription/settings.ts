export const subscriptionSettings = {};
