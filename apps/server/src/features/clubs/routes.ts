export const clubsRoutes = {};
