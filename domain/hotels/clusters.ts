import Supercluster from 'supercluster';

import type { Point } from '../places/distance';

/** The part of the world that a map shows: its middle, and its size in degrees. */
export interface Viewport extends Point {
  latSpan: number;
  lngSpan: number;
}

export interface Cluster<T> extends Point {
  id: string;
  members: T[];
}

const TILE_POINTS = 256;
const PHONE_WIDTH_POINTS = 390;
// The width of a pin with a price on it, so that neighbours do not cover each other.
const PIN_POINTS = 72;
const STREET_ZOOM = 20;
// About 300 m: a single hotel opens on its own streets.
const MIN_SPAN = 0.003;
const MARGIN = 1.4;

/** The closest view that shows all these points. */
export function viewportAround(points: readonly Point[]): Viewport {
  const extent = (values: number[]) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max((high - low) * MARGIN, MIN_SPAN)] as const;
  };
  const [lat, latSpan] = extent(points.map((point) => point.lat));
  const [lng, lngSpan] = extent(points.map((point) => point.lng));
  return { lat, lng, latSpan, lngSpan };
}

/** Indexes the points once. The result groups those in any view that would overlap there. */
export function clusterer<T extends Point & { id: string }>(points: readonly T[]) {
  const index = new Supercluster<{ member: T }, object>({
    radius: PIN_POINTS,
    extent: TILE_POINTS,
    maxZoom: STREET_ZOOM,
  }).load(
    points.map((member) => ({
      type: 'Feature',
      properties: { member },
      geometry: { type: 'Point', coordinates: [member.lng, member.lat] },
    })),
  );

  return ({ lat, lng, latSpan, lngSpan }: Viewport): Cluster<T>[] => {
    const zoom = Math.round(Math.log2((360 * PHONE_WIDTH_POINTS) / (lngSpan * TILE_POINTS)));
    // Twice the view, so that pins are already there when the map is dragged.
    return index
      .getClusters([lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan], zoom)
      .map(({ properties, geometry }) => {
        const [pinLng = 0, pinLat = 0] = geometry.coordinates;
        const members =
          'member' in properties
            ? [properties.member]
            : index
                .getLeaves(properties.cluster_id, Infinity)
                .map((leaf) => leaf.properties.member);
        return { id: `${members[0]?.id}+${members.length}`, lat: pinLat, lng: pinLng, members };
      });
  };
}
