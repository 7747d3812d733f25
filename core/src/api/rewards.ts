export const rewardsErrorStatuses = {} as const;
