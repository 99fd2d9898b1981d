export const swissRoutes = [];
