export const shiftsRoutes = [];
