export const duosRoutes = {};
