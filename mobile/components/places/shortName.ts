import type { Place } from '@/domain/places/place';

/** "Mumbai (BOM)" for an airport, whose full name would fill the screen. */
export const shortName = ({ name, city, code }: Place) => (code ? `${city} (${code})` : name);
