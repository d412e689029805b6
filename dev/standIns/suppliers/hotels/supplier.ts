import type { Hotel } from '@/domain/hotels/offer';
import { staySchema, type Stay } from '@/domain/hotels/query';
import type { HotelSupplier } from '@/functions/src/adapters/suppliers';
import type { Clock } from '@/functions/src/server';

import { createDesk } from '../desk';
import { faultsOn, overNetwork, withFaults } from '../faults';
import type { SupplierState } from '../state';
import { describe } from './description';
import { hotelById, hotelsNamed, hotelsNear } from './directory';
import { roomsAt } from './rooms';

export function createHotelSupplier(state: SupplierState, clock: Clock): HotelSupplier {
  const freeRooms = (hotel: Hotel, stay: Stay, bookingId?: string) =>
    roomsAt(hotel, stay).flatMap(
      (room) => withFaults(room, faultsOn(state, [hotel.id, room.offerId, bookingId])) ?? [],
    );
  const roomsOnSale = (hotel: Hotel, stay: Stay) =>
    freeRooms(hotel, stay).filter(({ salesCloseAt }) => clock.now() < salesCloseAt);

  return {
    ...createDesk(state, clock, (selection, bookingId) => {
      if (selection.mode !== 'hotel') return null;
      const [townId, serial, , checkIn, checkOut, rooms, guests] = selection.offerId.split('_');
      const hotel = hotelById(`${townId}_${serial}`);
      const party = { rooms: Number(rooms), guests: Number(guests) };
      const stay = staySchema.safeParse({ checkIn, checkOut, ...party }).data;
      const offers = hotel && stay ? freeRooms(hotel, stay, bookingId) : [];
      return offers.find(({ offerId }) => offerId === selection.offerId) ?? null;
    }),
    search: (query) =>
      overNetwork(faultsOn(state, [query.checkIn]), 'search', () => {
        const hotels = 'near' in query ? hotelsNear(query.near) : hotelsNamed(query.name);
        return hotels.flatMap((hotel) => roomsOnSale(hotel, query).slice(0, 1));
      }),
    detail: (query) =>
      overNetwork(faultsOn(state, [query.checkIn, query.hotelId]), 'search', () => {
        const hotel = hotelById(query.hotelId);
        if (!hotel) return null;
        return { hotel, description: describe(hotel), rooms: roomsOnSale(hotel, query) };
      }),
  };
}
