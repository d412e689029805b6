import { idField } from '@/domain/fields';
import { COUNTRIES, countryName } from '@/domain/places/countries';
import { airportByCode, allPlaces, cityOf, placeById, townsIn } from '@/domain/places/directory';
import { distanceKm } from '@/domain/places/distance';
import rows from '@/domain/places/data/places.json';

const idsWhere = (isWrong) =>
  allPlaces()
    .filter(isWrong)
    .map(({ id }) => id);

test('about 1,500 Indian towns are bundled, small holiday ones among them', () => {
  const towns = idsWhere(({ kind, country }) => kind === 'city' && country === 'IN');
  expect(towns.length).toBeGreaterThanOrEqual(1450);
  expect(towns).toEqual(expect.arrayContaining(['manali', 'hampi', 'kasol', 'gokarna']));
});

test('every place has an id of its own that a request can carry', () => {
  expect(allPlaces()).toHaveLength(rows.length);
  expect(idsWhere(({ id }) => !idField.safeParse(id).success)).toEqual([]);
});

test('every place has an area, a known country and a real time zone', () => {
  expect(idsWhere(({ area, country }) => !area || countryName(country) === country)).toEqual([]);
  for (const timeZone of new Set(allPlaces().map(({ zone }) => zone))) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  }
});

test('every place can be flown to', () => {
  expect(idsWhere(({ airports }) => !airports.every(airportByCode))).toEqual([]);
  expect(placeById('rajkot').airports).toEqual(['HSR']);
  expect(placeById('rishikesh').airports).toEqual(['DED']);
});

test('an airport or landmark is within a drive of its town', () => {
  expect(idsWhere(({ cityId }) => !placeById(cityId))).toEqual([]);
  expect(idsWhere((place) => distanceKm(place, cityOf(place)) > 120)).toEqual([]);
});

test('a region knows its towns', () => {
  expect(townsIn(placeById('goa')).map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Panaji', 'Calangute']),
  );
  expect(placeById('ubud-id').regionId).toBe('bali-id');
});

test('a degree of the equator is 111 km, also across the date line', () => {
  expect(distanceKm({ lat: 0, lng: 10 }, { lat: 0, lng: 11 })).toBeCloseTo(111.2, 1);
  expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('a traveler of any nationality finds their country', () => {
  expect(COUNTRIES.length).toBeGreaterThan(230);
  expect(COUNTRIES).toContainEqual({ code: 'IN', name: 'India' });
});
