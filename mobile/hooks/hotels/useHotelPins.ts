import { useMemo, useState } from 'react';
import { clusterer, viewportAround, type Viewport } from '@/domain/hotels/clusters';
import type { HotelResult } from '@/domain/hotels/results';
import { formatRupees } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import type { MapPin, MapRegion } from '@/mobile/services/phone/types';

export const regionOf = ({ lat, lng, latSpan, lngSpan }: Viewport): MapRegion => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: latSpan,
  longitudeDelta: lngSpan,
});

const viewportOf = (region: MapRegion): Viewport => ({
  lat: region.latitude,
  lng: region.longitude,
  latSpan: region.latitudeDelta,
  lngSpan: region.longitudeDelta,
});

/** Prices on a map. A tap on a price picks its hotel, and a tap on a cluster opens it up. */
export function useHotelPins(results: HotelResult[]) {
  const hotels = useMemo(
    () => results.map((result) => ({ ...result.offer.hotel, result })),
    [results],
  );
  const clustersIn = useMemo(() => clusterer(hotels), [hotels]);
  const [target, setTarget] = useState(() => viewportAround(hotels));
  const [view, setView] = useState(target);
  const [pickedId, setPickedId] = useState<string>();

  const clusters = clustersIn(view);
  const pins = clusters.map(({ id, lat, lng, members }): MapPin => {
    const [only] = members;
    const pin = { id, latitude: lat, longitude: lng };
    if (!only || members.length > 1) {
      return { ...pin, count: members.length, title: strings.hotels.count(members.length) };
    }
    const label = formatRupees(only.result.price.totalPaise);
    return {
      ...pin,
      label,
      title: strings.hotels.pin(only.name, label),
      selected: only.id === pickedId,
    };
  });

  function onPinPress(pin: MapPin) {
    const members = clusters.find(({ id }) => id === pin.id)?.members;
    if (!members) return;
    const closer = viewportAround(members);
    if (members.length === 1 || clustersIn(closer).some(({ id }) => id === pin.id)) {
      // Hotels in one building never come apart, so each tap picks the next of them.
      const next = (members.findIndex(({ id }) => id === pickedId) + 1) % members.length;
      return setPickedId(members[next]?.id);
    }
    // The map moves only when its region changes, and this one may have been asked for before.
    const nudge = closer.latSpan === target.latSpan ? 1.001 : 1;
    setTarget({ ...closer, latSpan: closer.latSpan * nudge });
    setView(closer);
  }

  return {
    picked: hotels.find(({ id }) => id === pickedId)?.result,
    map: {
      region: regionOf(target),
      pins,
      onPinPress,
      onRegionChange: (region: MapRegion) => setView(viewportOf(region)),
    },
  };
}
