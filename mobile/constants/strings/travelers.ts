export const travelers = {} as const;
