export const loansErrorStatuses = {} as const;
