export const ratingsRoutes = {};
