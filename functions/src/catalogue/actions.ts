export const publishingActions = {};
export const ratingActions = {};
