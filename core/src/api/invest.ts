export const investErrorStatuses = {} as const;
