const counted = (count: number, one: string) =>
  `${count.toLocaleString('en-IN')} ${one}${count === 1 ? '' : 's'}`;

export const hotels = {
  title: 'Hotels',
  detailTitle: 'Hotel',
  where: 'Where',
  searchFor: (typed: string) => `Search hotels for “${typed}”`,
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  nights: (count: number) => counted(count, 'night'),
  rooms: 'Rooms',
  guests: 'Guests',
  guestsPerRoom: (max: number) => `Up to ${max} in a room`,
  party: (rooms: number, guests: number) =>
    `${counted(rooms, 'room')}, ${counted(guests, 'guest')}`,
  search: 'Search hotels',
  count: (count: number) => counted(count, 'hotel'),
  none: 'No hotels found',
  sorts: {
    cheapest: 'Cheapest',
    closest: 'Closest',
    bestReview: 'Best review',
    mostPopular: 'Most popular',
  },
  centreNote: {
    locating: (city: string) =>
      `Finding where you are. Sorted by distance from the city centre of ${city} for now.`,
    unknown: (city: string) =>
      `We don’t have your location, so these are sorted by distance from the city centre of ${city}.`,
    away: (city: string) =>
      `You’re not in ${city}, so these are sorted by distance from the city centre.`,
  },
  distance: (km: number, from: string) => `${km.toFixed(km < 100 ? 1 : 0)} km from ${from}`,
  you: 'you',
  centre: 'the centre',
  stars: (count: number) => `${count}-star`,
  reviews: (count: number) => counted(count, 'review'),
  totalFor: (nights: number) => `${counted(nights, 'night')}, with taxes`,
  freeCancellation: 'Free cancellation',
  freeUntil: (time: string) => `Free cancellation until ${time}`,
  partRefund: (pct: number, time: string) => `${pct}% back until ${time}`,
  nonRefundable: 'Non-refundable',
  breakfast: 'Breakfast included',
  roomOnly: 'Room only',
  map: 'Map',
  list: 'List',
  mapLabel: 'Map of hotels',
  mapOf: (hotel: string) => `Map showing ${hotel}`,
  pin: (hotel: string, price: string) => `${hotel}, ${price}`,
  otherHotels: 'See other hotels',
  chooseRoom: 'Choose a room',
  about: 'About this hotel',
  location: 'Location',
  select: 'Select',
  noRooms: 'No rooms on these dates',
} as const;
