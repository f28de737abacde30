export const keepingApartRoutes = {};
