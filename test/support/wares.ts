import { excursionSchema } from '@/domain/excursions/schema';

/** A published Jaipur walk at ₹1,000 a head: free to cancel until 24 hours before, then half. */
export function anExcursion({ option = {}, ...fields } = {}) {
  const draft = excursionSchema.parse({
    id: 'fort-walk',
    title: 'Amber Fort walk',
    destination: 'Jaipur',
    summary: 'Ramparts and mirror halls.',
    description: 'A guided walk through the fort.',
    images: [],
    category: 'heritage',
    durationMinutes: 180,
    accessibility: 'Steep ramps.',
    languages: ['English'],
    meetingPoint: { name: 'Sun Gate', directions: 'By the ticket window.', lat: 26.98, lng: 75.85 },
    pickupPoints: [{ id: 'station', name: 'Jaipur Junction', minutesBefore: 45 }],
    operator: { name: 'Pink City Walks', phone: '+919811122233' },
    taxPct: 0,
    cancellation: [
      { hoursBefore: 24, refundPct: 100 },
      { hoursBefore: 6, refundPct: 50 },
    ],
    options: [
      {
        id: 'shared',
        name: 'Shared walk',
        description: 'With other travelers.',
        kind: 'shared',
        capacity: 20,
        startTimes: ['05:00', '09:00'],
        tickets: [
          { id: 'adult', name: 'Adult', minAge: 12, price: 1000 },
          { id: 'child', name: 'Child', minAge: 3, maxAge: 11, price: 500, needsAdult: true },
          {
            id: 'infant',
            name: 'Infant',
            maxAge: 2,
            price: 0,
            needsAdult: true,
            takesPlace: false,
          },
        ],
        ...option,
      },
    ],
    ...fields,
  });
  return {
    ...draft,
    isExcursion: true,
    published: true,
    destinationId: draft.destination.toLowerCase(),
    region: 'domestic',
    nights: 0,
    fromPricePaise: 100_000,
    utcOffsets: [{ from: '', minutes: 330 }],
    stars: { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0 },
  };
}

export const aWalk = (fields = {}) => ({
  mode: 'package',
  packageId: 'fort-walk',
  optionId: 'shared',
  date: '2027-03-15',
  time: '09:00',
  party: { adult: 1 },
  ...fields,
});

export const aDeal = (fields = {}) => ({
  id: 'deal',
  mode: 'package',
  title: 'A deal',
  code: null,
  discountPct: 10,
  maxDiscount: 5000,
  validFrom: '2027-01-01',
  validTo: '2027-12-31',
  appOnly: false,
  earlyBirdDays: null,
  lastMinute: false,
  onlyIn: null,
  opensFrom: null,
  opensTo: null,
  ...fields,
});
