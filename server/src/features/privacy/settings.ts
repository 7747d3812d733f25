export const privacySettings = {};
