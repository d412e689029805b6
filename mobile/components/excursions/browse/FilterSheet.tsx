import { LENGTH_BANDS, PRICE_BANDS, RATING_FLOORS, TIME_BANDS } from '@/domain/excursions/filters';
import { toggled } from '@/domain/lists';
import { strings } from '@/mobile/constants/strings';
import type { Results } from '@/mobile/hooks/excursions/useResults';
import { Button } from '../../Button';
import { Chip, ChipRow } from '../../Chip';
import { Field } from '../../Field';
import { Row } from '../../Layout';
import { RowGroup } from '../../RowGroup';
import { Sheet } from '../../Sheet';
import { SwitchRow } from '../../SwitchRow';

const { filters: words, card, categories: categoryNames } = strings.excursions;

const keysOf = <Key extends string>(table: Record<Key, unknown>) => Object.keys(table) as Key[];

type ChoicesProps<Key extends string> = {
  label: string;
  offered: Key[];
  names: Record<Key, string>;
  chosen: Key[];
  onChange: (chosen: Key[]) => void;
};

function Choices<Key extends string>({
  label,
  offered,
  names,
  chosen,
  onChange,
}: ChoicesProps<Key>) {
  return (
    <Field label={label}>
      <ChipRow wrap>
        {offered.map((key) => (
          <Chip
            key={key}
            label={names[key]}
            selected={chosen.includes(key)}
            onPress={() => onChange(toggled(chosen, key))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

type Props = { results: Results; visible: boolean; onClose: () => void };

/** Each choice applies at once, so the button always says how many are left. */
export function FilterSheet({ results, ...sheet }: Props) {
  const { filters, filter, categories, query } = results;
  const footer = (
    <Row>
      <Button variant="text" label={strings.common.clear} onPress={results.clearFilters} />
      <Button
        grow
        label={query.data ? words.show(query.data.length) : strings.common.done}
        onPress={sheet.onClose}
      />
    </Row>
  );
  return (
    <Sheet {...sheet} title={words.title} footer={footer}>
      {categories.length > 1 && (
        <Choices
          label={words.category}
          offered={categories}
          names={categoryNames}
          chosen={filters.categories}
          onChange={(chosen) => filter({ categories: chosen })}
        />
      )}
      <Choices
        label={words.price}
        offered={keysOf(PRICE_BANDS)}
        names={words.prices}
        chosen={filters.prices}
        onChange={(prices) => filter({ prices })}
      />
      <Choices
        label={words.length}
        offered={keysOf(LENGTH_BANDS)}
        names={words.lengths}
        chosen={filters.lengths}
        onChange={(lengths) => filter({ lengths })}
      />
      <Choices
        label={words.time}
        offered={keysOf(TIME_BANDS)}
        names={words.times}
        chosen={filters.times}
        onChange={(times) => filter({ times })}
      />
      <Field label={words.rating}>
        <ChipRow wrap>
          {RATING_FLOORS.map((floor) => (
            <Chip
              key={floor}
              icon="star"
              label={words.ratedAtLeast(floor)}
              selected={filters.minRating === floor}
              onPress={() => filter({ minRating: filters.minRating === floor ? 0 : floor })}
            />
          ))}
        </ChipRow>
      </Field>
      <RowGroup>
        <SwitchRow
          title={card.freeCancellation}
          value={filters.freeCancellation}
          onChange={(freeCancellation) => filter({ freeCancellation })}
        />
        <SwitchRow
          title={card.hotelPickup}
          value={filters.hotelPickup}
          onChange={(hotelPickup) => filter({ hotelPickup })}
        />
      </RowGroup>
    </Sheet>
  );
}
