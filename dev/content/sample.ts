import type { ContentFile } from '@/domain/content';
import type { PlainDate } from '@/domain/time';

import agra from './catalogue/agra.json';
import andamans from './catalogue/andamans.json';
import bali from './catalogue/bali.json';
import delhi from './catalogue/delhi.json';
import dubai from './catalogue/dubai.json';
import goa from './catalogue/goa.json';
import jaipur from './catalogue/jaipur.json';
import kerala from './catalogue/kerala.json';
import mumbai from './catalogue/mumbai.json';
import holidays from './catalogue/packages.json';
import rishikesh from './catalogue/rishikesh.json';
import singapore from './catalogue/singapore.json';
import varanasi from './catalogue/varanasi.json';
import { sampleDeals } from './deals';

export { sampleRatings } from './ratings';

const DESTINATIONS = [
  goa,
  jaipur,
  agra,
  delhi,
  mumbai,
  kerala,
  varanasi,
  rishikesh,
  andamans,
  dubai,
  singapore,
  bali,
];

/** The whole sample catalogue as one content file, with its posters served from `imageOrigin`. */
export function sampleContent(today: PlainDate, imageOrigin: string) {
  const withPosters = <Listing extends { images: string[] }>(listing: Listing) => ({
    ...listing,
    images: listing.images.map((path) => new URL(path, imageOrigin).href),
  });
  // Imported JSON types a category or a weekday as any string. Publishing checks the values.
  return {
    excursions: DESTINATIONS.flatMap(({ excursions }) => excursions.map(withPosters)),
    packages: holidays.packages.map(withPosters),
    deals: sampleDeals(today),
  } as Required<ContentFile>;
}
