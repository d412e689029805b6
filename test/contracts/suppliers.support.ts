import { createSupplierStandIns, emptySupplierState } from '@/dev/standIns/suppliers';
import { placeById } from '@/domain/places/directory';

import { settableClock } from '../support/clock';

export const DATE = '2027-02-10';
export const STAY = { checkIn: DATE, checkOut: '2027-02-12', rooms: 1, guests: 2 };
const ONE_ADULT = {
  date: DATE,
  returnDate: null,
  adults: 1,
  children: 0,
  infants: 0,
  cabin: 'economy',
};

/** The stand-in suppliers on 1 February 2027, with a short way to search each. */
export function standIns(state = emptySupplierState()) {
  const clock = settableClock('2027-02-01T10:00:00+05:30');
  const suppliers = createSupplierStandIns(state, clock);
  return {
    ...suppliers,
    state,
    clock,
    fly: (from, to, query = {}) =>
      suppliers.flights.search({ ...ONE_ADULT, from: [from], to: [to], ...query }),
    stayIn: (placeId, stay = {}) =>
      suppliers.hotels.search({ ...STAY, ...stay, near: placeById(placeId) }),
    ride: (from, to) =>
      suppliers.buses.search({ from: placeById(from), to: placeById(to), date: DATE }),
  };
}

export const selectionOf = ({ mode, offerId }) => ({ mode, offerId });
