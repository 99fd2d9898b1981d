export const mediaRoutes = [];
