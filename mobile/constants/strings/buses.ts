import { counted } from './counted';

const seats = (count: number) => counted(count, 'seat');

export const buses = {
  title: 'Buses',
  date: 'Date',
  today: 'Today',
  tomorrow: 'Tomorrow',
  search: 'Search buses',
  count: (count: number) => counted(count, 'bus', 'buses'),
  none: 'No buses found',
  types: { ac: 'AC', nonAc: 'Non-AC', sleeper: 'Sleeper', deluxe: 'Deluxe', volvo: 'Volvo' },
  sorts: { earliest: 'Earliest', cheapest: 'Cheapest', bestRated: 'Best rated' },
  seatsLeft: (count: number) => `${seats(count)} left`,
  fewSeatsLeft: (count: number) => `Only ${seats(count)} left`,
  cheapestSeat: 'and up, with taxes',
  yourBus: 'Your bus',
  change: {
    title: 'Changing your booking',
    message: (operator: string, time: string, seatNos: string[]) =>
      `You have ${seatNos.join(', ')} with ${operator} on ${time}. That stays yours until you confirm a new date, bus or seats.`,
  },
  seatMap: {
    title: 'Choose seats',
    deck: 'Deck',
    decks: { lower: 'Lower deck', upper: 'Upper deck' },
    front: 'Front',
    states: { available: 'Available', held: 'Held', booked: 'Booked', picked: 'Yours' },
    seat: (berth: boolean, seatNo: string, state: string) =>
      `${berth ? 'Berth' : 'Seat'} ${seatNo}, ${state.toLowerCase()}`,
    asBooked: 'Nothing changed',
    heldNote:
      'A held seat is in someone’s checkout. It comes back if they don’t pay in 10 minutes.',
    pickUpTo: (max: number) => `Pick up to ${seats(max)}`,
    pickExactly: (count: number) => `Pick ${seats(count)}`,
    tooMany: (max: number) => `You can pick up to ${seats(max)}. Tap one of yours to free it.`,
    taken: (seatNos: string[]) =>
      `Someone just took ${seatNos.join(', ')}. Pick ${seatNos.length === 1 ? 'another seat' : 'other seats'}.`,
    picked: (seatNos: string[]) =>
      `${seatNos.length === 1 ? 'Seat' : 'Seats'} ${seatNos.join(', ')}`,
    newTotal: 'New total',
    boardingPoint: 'Boarding point',
    chooseBoarding: 'Where will you board?',
    continue: 'Continue',
  },
} as const;
