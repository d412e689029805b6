import fc from 'fast-check';

import { allPlaces, placeNamed, popularPlaces, searchPlaces } from '@/domain/places/search';

const idsFor = (typed, use?) => searchPlaces(typed, use).map(({ id }) => id);
const findsFirst = (cases) =>
  test.each(Object.entries(cases))('%s finds %s', (typed, id) => expect(idsFor(typed)[0]).toBe(id));

test('goa is Goa with both its airports, ahead of Genoa', () => {
  for (const typed of ['goa', 'GOA']) {
    expect(searchPlaces(typed).slice(0, 3)).toMatchObject([
      { name: 'Goa', country: 'IN', airports: ['GOI', 'GOX'] },
      { code: 'GOI' },
      { code: 'GOX' },
    ]);
  }
});

test.each([
  ['hyderabad', { name: 'Hyderabad', country: 'IN' }],
  ['kochi', { name: 'Kochi', country: 'IN' }],
  ['manali', { name: 'Manali', area: 'Himachal Pradesh' }],
  ['BOM', { kind: 'airport', code: 'BOM', city: 'Mumbai' }],
  ['taj mahal', { kind: 'landmark', name: 'Taj Mahal', city: 'Agra' }],
  ['kerala', { kind: 'region', name: 'Kerala' }],
  ['bali', { kind: 'region', country: 'ID' }],
])('%s is the place that a traveler in India means', (typed, place) => {
  expect(searchPlaces(typed)[0]).toMatchObject(place);
});

describe('an old or everyday name', () => {
  findsFirst({
    bombay: 'mumbai',
    bangalore: 'bengaluru',
    vizag: 'visakhapatnam',
    gurugram: 'gurugram',
    gurgaon: 'gurugram',
    coorg: 'madikeri',
    calcutta: 'kolkata',
    allahabad: 'prayagraj',
    alleppey: 'alappuzha',
    saigon: 'ho-chi-minh-city-vn',
  });
});

describe('a misspelt name', () => {
  findsFirst({
    banglore: 'bengaluru',
    dehli: 'delhi',
    kerela: 'kerala',
    jaipr: 'jaipur',
    lodnon: 'london-gb',
    vishakapatnam: 'visakhapatnam',
    'taj mehal': 'taj-mahal',
    'Manalli, Himachal': 'manali',
  });

  const slips = {
    'left out': (name, at) => name.slice(0, at) + name.slice(at + 1),
    doubled: (name, at) => name.slice(0, at + 1) + name.slice(at),
    swapped: (name, at) => name.slice(0, at) + name.charAt(at + 1) + name[at] + name.slice(at + 2),
    wrong: (name, at) => name.slice(0, at) + 'srnoe'[at % 5] + name.slice(at + 1),
  };
  test.each(Object.entries(slips))('a letter %s nearly always still finds the town', (_, slip) => {
    const towns = allPlaces()
      .slice(0, 300)
      .filter(({ kind, name }) => kind === 'city' && name.length >= 6);
    const found = towns.flatMap(({ id, name }) =>
      Array.from(name, (_, at) => idsFor(slip(name, at), 'holidays').slice(0, 3).includes(id)),
    );
    expect(found.filter(Boolean).length / found.length).toBeGreaterThan(0.97);
  });
});

describe('asking for an airport', () => {
  findsFirst({
    'delhi airport': 'DEL',
    'delhi airp': 'DEL',
    'banglore airport': 'BLR',
    'Mumbai International Airport': 'BOM',
    'Indira Gandhi International Airport': 'DEL',
    'ooty airport': 'CJB',
    heathrow: 'LHR',
    mopa: 'GOX',
    hsr: 'HSR',
  });

  test('goa airport is both of them and no other', () => {
    expect(idsFor('goa airport')).toEqual(['GOI', 'GOX']);
  });

  test('every code finds its airport', () => {
    const lost = allPlaces().filter(({ code }) => code && !idsFor(code).slice(0, 4).includes(code));
    expect(lost).toEqual([]);
  });
});

describe('case, spaces, accents and extra words', () => {
  findsFirst({
    '  NEW   delhi ': 'delhi',
    newdelhi: 'delhi',
    Manāli: 'manali',
    zürich: 'zurich-ch',
    male: 'male-mv',
    'humayun’s tomb': 'humayuns-tomb',
    'port\u00a0blair\u200b': 'port-blair',
    'Manali, Tamil Nadu': 'manali-tamil-nadu',
    'aurangabad bihar': 'aurangabad-bihar',
    'agra taj mahal': 'taj-mahal',
    'hotels in goa': 'goa',
    'cape town': 'cape-town-za',
    'london uk': 'london-gb',
    'tamil nadu': 'chennai',
  });
});

describe('a name typed in an Indian script', () => {
  findsFirst({
    சென்னை: 'chennai',
    ಬೆಂಗಳೂರು: 'bengaluru',
    কলকাতা: 'kolkata',
    मुंबई: 'mumbai',
    मुम्बई: 'mumbai',
    दिल्ली: 'delhi',
    गोवा: 'goa',
    मनाली: 'manali',
    ऋषिकेश: 'rishikesh',
    'ताज महल': 'taj-mahal',
    'दिल्ली एयरपोर्ट': 'DEL',
  });
});

test('every place is found by its own name', () => {
  expect(allPlaces().filter(({ id, name }) => !idsFor(name).includes(id))).toEqual([]);
});

test('a bus goes to a town in India, and a flight to a town rather than its landmark', () => {
  expect(idsFor('taj mahal', 'buses')).toEqual(['agra']);
  expect(idsFor('BOM', 'buses')[0]).toBe('mumbai');
  expect(idsFor('singapore', 'buses')).not.toContain('singapore-sg');
  expect(idsFor('taj mahal', 'flights')).toEqual(['agra']);
});

test.each(['any', 'flights', 'hotels', 'buses', 'holidays'])(
  '%s has suggestions that its search also offers',
  (use) => {
    const popular = popularPlaces(use);
    expect(popular.length).toBeGreaterThanOrEqual(8);
    expect(popular.map(({ name }) => searchPlaces(name, use)[0])).toEqual(popular);
  },
);

test('a name in a file is looked up exactly, and never guessed at', () => {
  expect(placeNamed(' Bombay ')?.id).toBe('mumbai');
  expect(placeNamed('Manali, Tamil Nadu')?.id).toBe('manali-tamil-nadu');
  expect(placeNamed('Aurangabad')?.area).toBe('Maharashtra');
  expect(['banglore', 'mumb', '', '?'].map((name) => placeNamed(name))).toEqual(
    Array(4).fill(undefined),
  );
});

test('text that names nothing finds nothing', () => {
  for (const typed of ['', '   ', '...', '12345', '🙂', 'qqqqzzzz', 'goa '.repeat(1000)]) {
    expect(searchPlaces(typed)).toEqual([]);
  }
});

test('whatever is typed, the list is short and has no place twice', () => {
  const devanagari = fc
    .integer({ min: 0x900, max: 0x97f })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.string({ unit: devanagari })),
      (typed) => {
        const ids = idsFor(typed);
        expect(ids.length).toBeLessThanOrEqual(12);
        expect(new Set(ids).size).toBe(ids.length);
      },
    ),
    { seed: 3, numRuns: 500 },
  );
});
