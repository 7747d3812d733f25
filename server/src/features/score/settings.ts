export const scoreSettings = {};
