export const paymentsErrorStatuses = {} as const;
