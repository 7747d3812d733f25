export const deviceNotifications = {};
