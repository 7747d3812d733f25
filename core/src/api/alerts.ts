export const alertsErrorStatuses = {} as const;
