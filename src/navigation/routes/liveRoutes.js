export const liveRoutes = [];
