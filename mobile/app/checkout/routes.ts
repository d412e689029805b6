export const checkoutRoutes = {};
