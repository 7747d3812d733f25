export const assistanceErrorStatuses = {} as const;
