import { useState } from 'react';
import { DAY_PARTS, NO_FLIGHT_FILTERS } from '@/domain/flights/results';
import type { AirlineChoice, DayPart, FlightFilters } from '@/domain/flights/results';
import { toggled } from '@/domain/lists';
import { formatRupees } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { ChoiceRow } from '../ChoiceRow';
import type { IconName } from '../Icon';
import { Row } from '../Layout';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Segments } from '../Segments';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const words = strings.flights;

const STOP_LIMITS = [
  { value: Infinity, label: words.anyStops },
  { value: 0, label: words.nonStop },
  { value: 1, label: words.oneStopAtMost },
];

const DAY_PART_ICONS: Record<DayPart, IconName> = {
  early: 'cloudy-night-outline',
  morning: 'partly-sunny-outline',
  afternoon: 'sunny-outline',
  evening: 'moon-outline',
};

type Props = {
  filters: FlightFilters;
  airlines: AirlineChoice[];
  /** "12 flights" */
  matching: string;
  onChange: (filters: FlightFilters) => void;
};

export function FlightFilterBar({ filters, airlines, matching, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const set = (changes: Partial<FlightFilters>) => onChange({ ...filters, ...changes });
  const { maxStops, dayParts, lastMinute } = filters;
  const inUse = Number(maxStops < Infinity) + dayParts.length + filters.airlines.length;

  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={strings.common.clear}
        onPress={() => onChange(NO_FLIGHT_FILTERS)}
      />
      <Button grow label={words.show(matching)} onPress={close} />
    </Row>
  );

  return (
    <>
      <ChipRow>
        <Chip
          icon="options-outline"
          tone={inUse ? 'action' : undefined}
          label={inUse ? words.filtersOn(inUse) : words.filters}
          onPress={() => setOpen(true)}
        />
        <Chip
          label={words.nonStop}
          selected={maxStops === 0}
          onPress={() => set({ maxStops: maxStops ? 0 : Infinity })}
        />
        <Chip
          icon="flash-outline"
          tone="gold"
          label={words.lastMinute}
          selected={lastMinute}
          onPress={() => set({ lastMinute: !lastMinute })}
        />
      </ChipRow>
      <Sheet visible={open} title={words.filters} onClose={close} footer={footer}>
        <Section title={words.stops}>
          <Segments
            label={words.stops}
            options={STOP_LIMITS}
            value={maxStops}
            onChange={(limit) => set({ maxStops: limit })}
          />
        </Section>
        <Section title={words.departureTime}>
          <ChipRow wrap>
            {DAY_PARTS.map((part) => (
              <Chip
                key={part}
                icon={DAY_PART_ICONS[part]}
                label={words.dayParts[part]}
                selected={dayParts.includes(part)}
                onPress={() => set({ dayParts: toggled(dayParts, part) })}
              />
            ))}
          </ChipRow>
        </Section>
        <Section title={words.airlines}>
          <RowGroup role="group" aria-label={words.airlines}>
            {airlines.map(({ code, name, fromPaise }) => (
              <ChoiceRow
                key={code}
                kind="checkbox"
                title={name}
                trailing={
                  <Text variant="figureSmall" tone="second">
                    {formatRupees(fromPaise)}
                  </Text>
                }
                selected={filters.airlines.includes(code)}
                onPress={() => set({ airlines: toggled(filters.airlines, code) })}
              />
            ))}
          </RowGroup>
        </Section>
      </Sheet>
    </>
  );
}
