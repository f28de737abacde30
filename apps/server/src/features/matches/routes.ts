export const matchesRoutes = {};
