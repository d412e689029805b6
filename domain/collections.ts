/** Every Firestore collection. `firestore.rules` says who may read and write each. */
export const COLLECTIONS = {
  // Read by anyone.
  deals: 'deals',
  packages: 'packages',
  packageCards: 'packageCards',
  catalogue: 'catalogue',
  departures: 'departures',
  busSeatHolds: 'busSeatHolds',
  // Read and written by their owner.
  users: 'users',
  travelerProfiles: 'travelerProfiles',
  trips: 'trips',
  enquiries: 'enquiries',
  supportTickets: 'supportTickets',
  // Read by their owner.
  bookings: 'bookings',
  payments: 'payments',
  refunds: 'refunds',
  savedPaymentMethods: 'savedPaymentMethods',
  notices: 'notices',
  // The server's own.
  bookingDocuments: 'bookingDocuments',
  openHolds: 'openHolds',
  tripGuards: 'tripGuards',
  signInCodes: 'signInCodes',
  signInLimits: 'signInLimits',
  staffLog: 'staffLog',
} as const;

export type CollectionName = keyof typeof COLLECTIONS;
