export const travelersRoutes = {};
