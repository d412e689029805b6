import type { BusTrip } from '@/domain/buses/offer';
import type { Place } from '@/domain/places/place';

import { diceFor } from '../dice';
import { inventedPhone, listOf } from '../invented';

const FAMILIES =
  listOf(`Aakash, Airavati, Amrapali, Anjani, Aravali, Arunodaya, Ashwamedh, Bageshree,
  Bhairavi, Blue Hills, Chaitanya, Chandrika, Chetak, Coastline, Dakshin, Deccan Star, Dhruv, Disha,
  Ekta, Gajraj, Gangotri, Girnar, Godavari, Golden Mile, Green Valley, Hamsafar, Highway King,
  Himgiri, Indrayani, Jai Bhavani, Jugnu, Kalinga, Kalpataru, Kaveri, Kesari, Konkan Pearl, Lakshya,
  Madhuban, Malabar, Manzil, Marudhar, Mayur, Meghna, Musafir, Nandi, Narmada, Navrang, Neelkanth,
  Night Rider, Nilgiri, Panchvati, Pavan, Pragati, Pushpak, Raftaar, Rajhans, Sahyadri, Samrat,
  Sangam, Saptagiri, Sarathi, Satpura, Shivalik, Silver Arrow, Suryodaya, Tapti, Trishul, Udaan,
  Vaigai, Vindhya`);
const TRADES =
  listOf(`Travels, Tours and Travels, Roadways, Roadlines, Bus Service, Express, Coaches,
  Transport, Motors, Tourist, Holidays, Lines, Yatra, Connect, Cruisers, Intercity`);

/** One of the firms with a depot in this town, which turn up again on its other routes. */
export function operatorAt(
  town: Place,
  depot: number,
): Pick<BusTrip, 'operator' | 'operatorPhone' | 'rating'> {
  const choice = diceFor('depot', town.id, depot);
  const operator = `${choice.pick(FAMILIES)} ${choice.pick(TRADES)}`;
  const dice = diceFor(operator);
  return { operator, operatorPhone: inventedPhone(dice), rating: dice.whole(31, 48) / 10 };
}
