export const availabilityRoutes = {};
