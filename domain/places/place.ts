import type { Point } from './distance';

export const placeKinds = ['airport', 'city', 'region', 'landmark'] as const;
export type PlaceKind = (typeof placeKinds)[number];

export type Place = Point & {
  /**
   * Safe to store and to put in a link. An airport's is its IATA code (`DEL`). Any other is its
   * name (`goa`, `taj-mahal`), followed abroad by the country (`dubai-ae`), and for the lesser of
   * two Indian namesakes by the state (`aurangabad-bihar`).
   */
  id: string;
  kind: PlaceKind;
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  /** The line under the name: "Rajasthan", "Thailand", or "Agra, Uttar Pradesh" for a landmark. */
  area: string;
  /** The IATA code of an airport. */
  code?: string;
  /** Where a traveler would say they are going: the town of an airport or landmark, else itself. */
  city: string;
  cityId: string;
  /** The holiday region that it lies in, such as `goa` for Calangute. */
  regionId?: string;
  /** IANA time zone. */
  zone: string;
  /** Codes of the airports that serve it, best first; the nearest one if it has none of its own. */
  airports: string[];
};

/** What a place is being picked for, which decides the places on offer. */
export type PlaceUse = 'any' | 'flights' | 'hotels' | 'buses' | 'holidays';
