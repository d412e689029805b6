/** Seeded accounts. Each signs in like anyone else, with the code from the stand-in SMS. */
export const LOGINS = {
  /** Has a saved traveler and a saved card. */
  traveler: '+919000000001',
  agent: '+919000000002',
  admin: '+919000000003',
} as const;
