import { placeKinds, type Place } from './place';

/** A place as the bundled data holds it: one line of text, with blanks for what is usual. */
export type Row = Omit<Place, 'city' | 'code' | 'regionId'> & {
  regionId: string;
  aliases: string[];
};

const INDIA = 'IN';
const INDIA_ZONE = 'Asia/Kolkata';

export function packRow(row: Row): string {
  const abroad = row.country !== INDIA;
  return [
    row.id,
    placeKinds.indexOf(row.kind),
    row.name,
    row.area,
    row.lat.toFixed(3),
    row.lng.toFixed(3),
    row.airports.join(' '),
    row.cityId,
    row.regionId,
    abroad ? row.country : '',
    abroad ? row.zone : '',
    ...row.aliases,
  ].join('|');
}

export function unpackRow(line: string): Row {
  const cells = line.split('|');
  const cell = (index: number) => cells[index] ?? '';
  return {
    id: cell(0),
    kind: placeKinds[Number(cell(1))] ?? 'city',
    name: cell(2),
    area: cell(3),
    lat: Number(cell(4)),
    lng: Number(cell(5)),
    airports: cell(6).split(' '),
    cityId: cell(7),
    regionId: cell(8),
    country: cell(9) || INDIA,
    zone: cell(10) || INDIA_ZONE,
    aliases: cells.slice(11),
  };
}
