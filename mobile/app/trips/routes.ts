export const tripsRoutes = {};
