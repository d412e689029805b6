export const searchActions = {};
