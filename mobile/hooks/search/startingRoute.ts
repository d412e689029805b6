import { placeById } from '@/domain/places/search';
import { startingDate } from '@/domain/searchDates';
import { todayInIndia } from '@/domain/time';
import { serverNow } from '@/mobile/services/clock';
import { lastOrigin } from '@/mobile/store/recentPlaces';

type Wanted = { from?: string; to?: string; date?: string };

/** A form's first route and date. It sets out from the last origin, unless that is where it goes. */
export function startingRoute(use: 'flights' | 'buses', wanted: Wanted = {}) {
  const [from, to, usual] = [wanted.from, wanted.to, lastOrigin(use)].map((id) =>
    id ? placeById(id) : undefined,
  );
  const origin = from ?? (usual?.cityId === to?.cityId ? undefined : usual);
  return {
    from: origin?.id ?? '',
    to: to?.id ?? '',
    date: startingDate(wanted.date, todayInIndia(serverNow())),
  };
}
