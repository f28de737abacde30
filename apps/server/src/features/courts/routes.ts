export const courtsRoutes = {};
