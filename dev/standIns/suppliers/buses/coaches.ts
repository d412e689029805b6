import type { BusType, Seat } from '@/domain/buses/offer';

export interface Coach {
  types: BusType[];
  rupeesPerKm: number;
  kmPerHour: number;
}

/** In an order that gives a route with only three buses all five types. */
export const COACHES: Coach[] = [
  { types: ['ac', 'sleeper'], rupeesPerKm: 1.9, kmPerHour: 52 },
  { types: ['nonAc', 'deluxe'], rupeesPerKm: 1.1, kmPerHour: 47 },
  { types: ['ac', 'volvo'], rupeesPerKm: 1.8, kmPerHour: 57 },
  { types: ['nonAc', 'sleeper'], rupeesPerKm: 1.3, kmPerHour: 48 },
  { types: ['ac', 'sleeper', 'volvo'], rupeesPerKm: 2.4, kmPerHour: 56 },
  { types: ['ac', 'deluxe'], rupeesPerKm: 1.5, kmPerHour: 52 },
  { types: ['nonAc'], rupeesPerKm: 0.9, kmPerHour: 44 },
];

export type Position = Pick<Seat, 'seatNo' | 'deck' | 'row' | 'column' | 'berth'> & {
  /** Its fare beside the cheapest on the bus. */
  dearness: number;
};

const grid = (rows: number, columns: number[]) =>
  Array.from({ length: rows }, (_, row) => columns.map((column) => ({ row, column }))).flat();

/** Two and two across an aisle, with a bench of five at the back. Windows cost more. */
const SEATER: Position[] = [
  ...grid(9, [0, 1, 3, 4]),
  ...[0, 1, 2, 3, 4].map((column) => ({ row: 9, column })),
].map((spot, index) => ({
  ...spot,
  seatNo: String(index + 1),
  deck: 'lower',
  berth: false,
  dearness: spot.column % 4 === 0 ? 1.06 : 1,
}));

/** A single and a double berth across an aisle, on two decks. Single and lower berths cost more. */
const SLEEPER: Position[] = (['lower', 'upper'] as const).flatMap((deck) =>
  grid(6, [0, 2, 3]).map((spot, index) => ({
    ...spot,
    seatNo: `${deck === 'lower' ? 'L' : 'U'}${index + 1}`,
    deck,
    berth: true,
    dearness: (deck === 'lower' ? 1.1 : 1) * (spot.column === 0 ? 1.15 : 1),
  })),
);

export const layoutOf = (types: BusType[]): Position[] =>
  types.includes('sleeper') ? SLEEPER : SEATER;
