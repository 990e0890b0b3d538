export const receivingRoutes = [];
