export const offersErrorStatuses = {} as const;
