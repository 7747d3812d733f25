export const insightsErrorStatuses = {} as const;
