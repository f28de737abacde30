export const challengesRoutes = {};
