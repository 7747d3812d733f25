export const disputesErrorStatuses = {} as const;
