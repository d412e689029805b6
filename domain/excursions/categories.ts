export const CATEGORIES = [
  'heritage',
  'cruises',
  'adventure',
  'nature',
  'food',
  'culture',
  'city',
] as const;
export type Category = (typeof CATEGORIES)[number];
