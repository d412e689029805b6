export const enquiriesRoutes = {};
