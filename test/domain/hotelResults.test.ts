import { clusterer, viewportAround } from '@/domain/hotels/clusters';
import { originOf, sortHotels } from '@/domain/hotels/results';

import { CENTRE, HOTELS, TAJ } from '../support/searchSamples';

const ON_THE_HIGHWAY = { lat: 27.24, lng: 77.91 };
const IN_DELHI = { lat: 28.61, lng: 77.21 };

test.each([
  ['cheapest', ['Highway Lodge', 'Bazaar Inn', 'Marble View']],
  ['closest', ['Bazaar Inn', 'Marble View', 'Highway Lodge']],
  ['bestReview', ['Highway Lodge', 'Marble View', 'Bazaar Inn']],
  ['mostPopular', ['Marble View', 'Highway Lodge', 'Bazaar Inn']],
])('hotels sort by %s', (sort, order) => {
  expect(sortHotels(HOTELS, sort, CENTRE).map(({ offer }) => offer.hotel.name)).toEqual(order);
});

test.each([
  ['the searched landmark, even for someone in town', TAJ, ON_THE_HIGHWAY, 'landmark', TAJ],
  ['the phone of someone in town', null, ON_THE_HIGHWAY, 'phone', ON_THE_HIGHWAY],
  ['the centre for someone planning from Delhi', null, IN_DELHI, 'centre', CENTRE],
  ['the centre when location is refused', null, null, 'centre', CENTRE],
])('Closest measures from %s', (_, landmark, phone, kind, point) => {
  expect(originOf({ landmark, cityCentre: CENTRE, offers: [] }, phone)).toEqual({ kind, point });
});

describe('on the map', () => {
  const hotels = Array.from({ length: 400 }, (_, index) => ({
    id: `hotel-${index}`,
    lat: 27.1 + (index % 20) * 0.005,
    lng: 78 + Math.floor(index / 20) * 0.005,
  }));
  const clustersIn = clusterer(hotels);

  test('a whole city is a few pins that hold every hotel once', () => {
    const clusters = clustersIn(viewportAround(hotels));
    const ids = clusters.flatMap(({ members }) => members.map(({ id }) => id));
    expect(clusters.length).toBeLessThan(40);
    expect(ids.sort()).toEqual(hotels.map(({ id }) => id).sort());
  });

  test('a few taps on the largest cluster come down to a single hotel', () => {
    const largestAround = (points) =>
      clustersIn(viewportAround(points))
        .map(({ members }) => members)
        .sort((a, b) => b.length - a.length)[0];
    expect(largestAround(largestAround(largestAround(hotels)))).toHaveLength(1);
  });

  test('a lone hotel opens on its own streets', () => {
    const view = viewportAround([TAJ]);
    expect(view).toMatchObject({ lat: TAJ.lat, lng: TAJ.lng });
    expect(clusterer([{ ...TAJ, id: 'one' }])(view)).toHaveLength(1);
  });
});
