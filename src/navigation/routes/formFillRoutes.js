export const formFillRoutes = [];
