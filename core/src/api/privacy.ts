export const privacyErrorStatuses = {} as const;
