import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Place, PlaceUse } from '@/domain/places/place';
import { onSignOut } from './account';
import { keptUntilSignOut } from './storage';

const MAX_RECENT = 6;
const NONE: Place[] = [];

type RecentPlaces = {
  /** Whole places, newest first, so that they can be shown without loading the place data. */
  picks: Partial<Record<PlaceUse, Place[]>>;
  /** The id of the place that the last search of each kind set out from. */
  origins: Partial<Record<PlaceUse, string>>;
};

const useStore = create<RecentPlaces>()(
  persist(
    (): RecentPlaces => ({ picks: {}, origins: {} }),
    keptUntilSignOut<RecentPlaces>('recentPlaces', 1),
  ),
);

export const useRecentPlaces = (use: PlaceUse) => useStore(({ picks }) => picks[use] ?? NONE);

export function rememberPlace(use: PlaceUse, place: Place) {
  useStore.setState(({ picks }) => {
    const others = picks[use]?.filter(({ id }) => id !== place.id) ?? [];
    return { picks: { ...picks, [use]: [place, ...others].slice(0, MAX_RECENT) } };
  });
}

export const lastOrigin = (use: PlaceUse) => useStore.getState().origins[use];

export function rememberOrigin(use: PlaceUse, placeId: string) {
  useStore.setState(({ origins }) => ({ origins: { ...origins, [use]: placeId } }));
}

onSignOut(() => useStore.setState({ picks: {}, origins: {} }));
