export const busesRoutes = {};
