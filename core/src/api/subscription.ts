export const subscriptionErrorStatuses = {} as const;
