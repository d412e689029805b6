export const excursions = {} as const;
