import example from '@/docs/examples/content.json';
import { excursionCard, holidayCard } from '@/domain/excursions/cards';
import { FRONT_PAGE, frontPageOf, VOCABULARY, vocabularyOf } from '@/domain/excursions/catalogue';
import { departureId } from '@/domain/excursions/departures';
import { NO_STARS } from '@/domain/excursions/ratings';
import { checkContent } from '@/domain/publishing/check';
import { publishedExcursion, publishedHoliday } from '@/domain/publishing/editions';

export const EXAMPLE = example;

/** The example's boat as an editor writes it. `shared` changes its first option: ₹840 with tax. */
export function aBoat({ shared = {}, ...fields } = {}) {
  const [boat] = example.excursions;
  return { ...boat, options: [{ ...boat.options[0], ...shared }, boat.options[1]], ...fields };
}

/** An excursion with one option and one ticket, at this price before 5% tax. */
export function anOuting(id, { price = 800, option = {}, ...fields } = {}) {
  const tickets = [{ id: 'adult', name: 'Adult', price }];
  return aBoat({
    id,
    title: id,
    options: [{ ...aBoat().options[0], tickets, ...option }],
    ...fields,
  });
}

export const aSailing = (fields = {}) => ({
  packageId: 'udaipur-lake-boat',
  optionId: 'shared',
  date: '2027-03-15',
  time: '10:00',
  ...fields,
});

export function sales(fields) {
  const empty = { destinationId: 'udaipur', capacity: 12, sold: 0, holds: {}, state: 'open' };
  const departure = aSailing({ ...empty, ...fields });
  return { ...departure, id: departureId(departure) };
}

/** The documents that publishing this content would write, by collection. */
export function catalogueOf(content, stars = {}, now = Date.parse('2027-01-01')) {
  const { excursions, packages, deals } = checkContent(content);
  const pairs = [
    ...excursions.map((placed) => {
      const item = publishedExcursion(placed, { ...NO_STARS, ...stars[placed.draft.id] }, now);
      return [item, excursionCard(item, placed.place)];
    }),
    ...packages.map((placed) => {
      const item = publishedHoliday(placed);
      return [item, holidayCard(item, placed.place)];
    }),
  ];
  const packageCards = pairs.map(([, card]) => card);
  const excursionCards = packageCards.filter(({ isExcursion }) => isExcursion);
  return {
    deals,
    packageCards,
    packages: pairs.map(([item]) => item),
    catalogue: [
      { id: FRONT_PAGE, ...frontPageOf(packageCards) },
      { id: VOCABULARY, ...vocabularyOf(excursionCards) },
    ],
  };
}
