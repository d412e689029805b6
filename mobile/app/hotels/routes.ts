export const hotelsRoutes = {};
