export type HolidaysParams = undefined;

export const excursionsRoutes = {};
