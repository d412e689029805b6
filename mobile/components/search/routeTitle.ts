import { placeById } from '@/domain/places/search';
import { strings } from '@/mobile/constants/strings';
import { shortName } from '../places/shortName';

/** "Delhi to Mumbai (BOM)"; undefined if either place is unknown. */
export function routeTitle(route: { from: string; to: string }) {
  const [from, to] = [placeById(route.from), placeById(route.to)];
  return from && to && strings.places.search.route(shortName(from), shortName(to));
}
