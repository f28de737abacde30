export const gamesRoutes = {};
