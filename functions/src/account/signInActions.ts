export const signInActions = {};
