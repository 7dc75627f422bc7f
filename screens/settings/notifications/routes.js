export const notificationSettingsRoutes = [];
