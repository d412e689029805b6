import type { Place } from '@/domain/places/place';

import { cycle, diceFor } from '../dice';
import { listOf } from '../invented';

// A prime number of them, so that stepping through never repeats a name within a town.
const HOUSES = listOf(`Neem, Gulmohar, Amaltas, Banyan, Champa, Chinar, Deodar, Kadamba, Mogra,
  Palash, Parijat, Tamarind, Saffron, Cardamom, Indigo Leaf, Marigold, Jacaranda, Sandalwood,
  Monsoon, Koel, Bulbul, Hornbill, Sarus, Myna, Blue Heron, White Ibis, Silver Oak, Copper Pod,
  Amber Light, Ivory Arch, Coral Tree, Juniper, Mulberry, Pomelo, Vetiver, Lemongrass, Aarohi,
  Aashiyana, Anandam, Basera, Chandni, Dhanak, Gagan, Hiranya, Jharokha, Kinara, Malhar, Meghdoot,
  Nakshatra, Neelam, Panna, Rangoli, Saanjh, Sarang, Sukoon, Tarang, Utsav, Vasant, Zarina, Lantern,
  Compass Rose, Old Quarter, Morning Star, Halcyon, Larkspur, Wayfarer, Veranda, Terracotta,
  Moonstone, Topaz, Willow Bend`);
const STYLES_BY_STARS: Record<number, string[]> = {
  2: listOf('Inn, Lodge, Guest House, Homestay, Rooms'),
  3: listOf('Residency, Comforts, Hotel, Court, House'),
  4: listOf('Suites, Regency, Retreat, Boutique Hotel, Heights'),
  5: listOf('Palace, Grand, Resort and Spa, Manor, Reserve'),
};
const STAR_MIX = [3, 4, 2, 3, 4, 2, 3, 5, 4, 3, 5];

export function identityOf(town: Place, serial: number) {
  const first = diceFor('hotels', town.id).whole(0, 9999);
  const stars = cycle(STAR_MIX, serial);
  const style = cycle(STYLES_BY_STARS[stars] ?? [], first + serial);
  const brand = `${cycle(HOUSES, first + serial * 13)} ${style}`;
  return { stars, brand, name: `${brand} ${town.name}` };
}
