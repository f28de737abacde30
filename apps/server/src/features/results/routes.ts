export const resultsRoutes = {};
