export const partnersRoutes = {};
