export const flightsRoutes = {};
