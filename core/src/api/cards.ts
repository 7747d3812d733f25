export const cardsErrorStatuses = {} as const;
