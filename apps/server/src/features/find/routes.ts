export const findRoutes = {};
