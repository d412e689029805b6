import fc from 'fast-check';

import { sampleContent } from '@/dev/content/sample';
import { destinationCovering } from '@/domain/excursions/catalogue';
import {
  bestMatches,
  fetchKeywords,
  readSearch,
  searchHolidays,
  suggestDestinations,
} from '@/domain/excursions/search';
import { placeNamed } from '@/domain/places/search';

import { catalogueOf } from '../support/catalogue';

const { packageCards, catalogue } = catalogueOf(sampleContent('2027-02-01', 'https://a.example'));
const [{ destinations }, vocabulary] = catalogue;
const excursions = packageCards.filter(({ isExcursion }) => isExcursion);
const holidays = packageCards.filter(({ isExcursion }) => !isExcursion);

const idsOf = (items) => items.map(({ id }) => id);
const read = (typed) => readSearch(typed, vocabulary, destinations);
const search = (typed) => bestMatches(excursions, read(typed));

test('the sample catalogue has at least 40 excursions over 12 destinations', () => {
  expect(excursions.length).toBeGreaterThanOrEqual(40);
  expect(destinations.length).toBeGreaterThanOrEqual(12);
});

test.each([
  ['sunset cruse', 'goa-sunset-cruise'],
  ['  SUNSET   Cruises! ', 'goa-sunset-cruise'],
  ['scuba diving in goa', 'goa-grande-island-dive'],
  ['balon', 'jaipur-balloon-flight'],
  ['house boat', 'kerala-houseboat-day'],
  ['banaras boat', 'varanasi-dawn-boat'],
  ['taj mahal', 'agra-taj-sunrise'],
  ['dubai desert saf', 'dubai-desert-safari'],
])('a traveler who types "%s" finds %s', (typed, id) => {
  expect(idsOf(search(typed).cards)).toEqual([id]);
});

test.each([
  ['bombay', 'mumbai'],
  ['benares', 'varanasi'],
  ['dehli', 'delhi'],
  ['New Delhi', 'delhi'],
  ['cochin', 'kerala'],
  ['port blair', 'andamans'],
  ['things to do in goa', 'goa'],
  ['गोवा', 'goa'],
])('"%s" finds everything in %s', (typed, id) => {
  const there = excursions.filter(({ destinationId }) => destinationId === id);
  expect(there).not.toHaveLength(0);
  expect(search(typed).cards).toEqual(expect.arrayContaining(there));
});

test('a correction is reported, and correct spelling is not', () => {
  expect(read('sunset cruse').readAs).toBe('sunset cruise');
  expect(read('Sunset cruises').readAs).toBeNull();
});

test('words that no one excursion has give the closest, marked as such', () => {
  const { cards, isExact } = search('jaipur balloon scuba');
  expect([idsOf(cards), isExact]).toEqual([['jaipur-balloon-flight'], false]);
});

test.each(['paris', 'paris cruise', 'manali', 'zzqx', '', '!!!'])(
  '"%s" finds nothing, not a lookalike',
  (typed) => {
    expect(search(typed).cards).toEqual([]);
    expect(fetchKeywords(read(typed))).toEqual([]);
  },
);

test('whatever is typed, the lookup stays within what Firestore accepts', () => {
  const word = fc.oneof(fc.string(), fc.constantFrom('co', 'ca', 'st', 'goa', 'the', 'bombay'));
  fc.assert(
    fc.property(fc.array(word), (words) => {
      for (const { length } of fetchKeywords(read(words.join(' ')))) {
        expect(length).toBeGreaterThan(0);
        expect(length).toBeLessThanOrEqual(30);
      }
    }),
    { seed: 3, numRuns: 80 },
  );
});

test('typing suggests the destination for a town or a typo, but not for an activity', () => {
  const suggested = (typed) =>
    suggestDestinations(typed, destinations).map(({ destination }) => destination.id);
  expect(suggested('calangu')).toEqual(['goa']);
  expect(suggested('jaipr')).toEqual(['jaipur']);
  expect(suggested('rafting')).toEqual([]);
});

test.each([
  ['GOX', 'goa'],
  ['Munnar', 'kerala'],
  ['Taj Mahal', 'agra'],
  ['Gurugram', 'delhi'],
  ['Chennai', undefined],
])('someone going to %s is shown the excursions of %s', (name, id) => {
  expect(destinationCovering(destinations, placeNamed(name))?.id).toBe(id);
});

test('packages are found as their names are typed, typos and all', () => {
  expect(searchHolidays(' ', holidays)).toHaveLength(holidays.length);
  expect(idsOf(searchHolidays('kerela', holidays))).toEqual(['kerala-hills-and-backwaters']);
  expect(idsOf(searchHolidays('bal', holidays))).toEqual(['bali-for-two']);
});
