export const billsErrorStatuses = {} as const;
