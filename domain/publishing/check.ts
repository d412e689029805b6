import { contentSchema, type Content } from '../content';
import type { Deal, DealPlace } from '../deals/schema';
import { fareFor } from '../excursions/party';
import type { ExcursionDraft, HolidayDraft } from '../excursions/schema';
import { smallestParty } from '../excursions/starts';
import { distanceKm } from '../places/distance';
import { placeKinds, type Place, type PlaceKind } from '../places/place';
import { placeCalled } from './places';
import { refusalOf, refuseIfAny, type Problem } from './problems';

const DESTINATION_KINDS: PlaceKind[] = ['city', 'region'];

export interface Placed<Draft> {
  draft: Draft;
  place: Place;
}

/** A content file with nothing wrong in it and its places looked up, in the file's order. */
export interface CheckedContent {
  excursions: Placed<ExcursionDraft>[];
  packages: Placed<HolidayDraft>[];
  deals: Deal[];
}

function repeats(entries: { value: string | null; path: Problem['path'] }[]): Problem[] {
  const values = entries.map(({ value }) => value);
  return entries
    .filter(({ value }, index) => value !== null && values.indexOf(value) < index)
    .map(({ value, path }) => ({ path, message: `${value} is used twice in this file` }));
}

function repeatedKeys(content: Content): Problem[] {
  const ids = (list: keyof Content) =>
    content[list].map(({ id }, index) => ({ value: id, path: [list, index, 'id'] }));
  return [
    ...repeats([...ids('excursions'), ...ids('packages')]),
    ...repeats(ids('deals')),
    ...repeats(
      content.deals.map(({ code }, index) => ({ value: code, path: ['deals', index, 'code'] })),
    ),
  ];
}

/** Terms that are well formed, but would mislead a traveler or could never be booked. */
function unsoundTerms({ options, cancellation }: ExcursionDraft, index: number): Problem[] {
  const problems: Problem[] = [];
  const add = (message: string, ...path: PropertyKey[]) =>
    problems.push({ path: ['excursions', index, ...path], message });

  options.forEach((option, at) => {
    const { groupPricePaise, minParty, capacity, tickets } = option;
    if (!fareFor(option, smallestParty(option), 0).basePaise) {
      add('Would be free. Give a groupPrice or a ticket price', 'options', at);
    }
    if (groupPricePaise !== null && tickets.some(({ pricePaise }) => pricePaise)) {
      add('Prices must be 0 where there is a groupPrice', 'options', at, 'tickets');
    }
    if (groupPricePaise === null && capacity < minParty) {
      add('Is below minParty', 'options', at, 'capacity');
    }
  });
  const laterPaysAsMuch = cancellation.some((early) =>
    cancellation.some(
      (late) =>
        late !== early &&
        late.hoursBefore <= early.hoursBefore &&
        late.refundPct >= early.refundPct,
    ),
  );
  if (laterPaysAsMuch) add('Each later deadline must refund less', 'cancellation');
  return problems;
}

/** Checks all that can be known from the file alone. Each error names its item and field. */
export function checkContent(file: unknown): CheckedContent {
  const { data: content, error } = contentSchema.safeParse(file, {
    error: ({ input }) => (input === undefined ? 'Is missing' : undefined),
  });
  if (error) throw refusalOf(error.issues, file);

  const problems = [...repeatedKeys(content), ...content.excursions.flatMap(unsoundTerms)];

  function lookUp(name: string, kinds: readonly PlaceKind[], path: Problem['path']) {
    const found = placeCalled(name, kinds);
    if ('place' in found) return found.place;
    problems.push({ path, message: found.problem });
    return null;
  }

  const placed = <Draft extends { destination: string }>(list: keyof Content, drafts: Draft[]) =>
    drafts.flatMap((draft, index) => {
      const place = lookUp(draft.destination, DESTINATION_KINDS, [list, index, 'destination']);
      return place ? [{ draft, place }] : [];
    });

  const checked = {
    excursions: placed('excursions', content.excursions),
    packages: placed('packages', content.packages),
    deals: content.deals.map((deal, index) => {
      const at = (field: 'onlyIn' | 'opensFrom' | 'opensTo'): DealPlace | null => {
        const name = deal[field];
        // An excursion is matched to a deal by its destination, which is never an airport.
        const kinds = deal.mode === 'package' ? DESTINATION_KINDS : placeKinds;
        const place = name === null ? null : lookUp(name, kinds, ['deals', index, field]);
        return place && { id: place.id, name: place.name, lat: place.lat, lng: place.lng };
      };
      return { ...deal, onlyIn: at('onlyIn'), opensFrom: at('opensFrom'), opensTo: at('opensTo') };
    }),
  };
  for (const { draft, place } of checked.excursions) {
    const { lat, lng } = draft.meetingPoint;
    const ifSwapped = distanceKm({ lat: lng, lng: lat }, place);
    if (distanceKm({ lat, lng }, place) <= 5 * ifSwapped) continue;
    const path = ['excursions', content.excursions.indexOf(draft), 'meetingPoint'];
    problems.push({ path, message: `Is nowhere near ${place.name}. Are lat and lng swapped?` });
  }
  refuseIfAny(problems, file);
  return checked;
}
