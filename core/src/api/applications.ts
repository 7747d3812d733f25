export const applicationsErrorStatuses = {} as const;
