export const countsRoutes = [];
