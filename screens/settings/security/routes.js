export const securityRoutes = [];
