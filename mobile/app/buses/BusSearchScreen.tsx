import type { StaticScreenProps } from '@react-navigation/native';
import { BOOKING_WINDOW_DAYS } from '@/domain/searchDates';
import { plusDays } from '@/domain/time';
import { ChangeNotice } from '@/mobile/components/buses/ChangeNotice';
import { Chip, ChipRow } from '@/mobile/components/Chip';
import { DateField } from '@/mobile/components/DateField';
import { Column } from '@/mobile/components/Layout';
import { RouteFields } from '@/mobile/components/search/RouteFields';
import { SearchForm } from '@/mobile/components/search/SearchForm';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useBusForm, type BusParams } from '@/mobile/hooks/buses/useBusForm';
import { useToday } from '@/mobile/hooks/search/useToday';

const words = strings.buses;

export function BusSearchScreen({ route }: StaticScreenProps<BusParams | undefined>) {
  const { values, errors, change, search, changing } = useBusForm(route.params);
  const today = useToday();
  const soon = [
    { label: words.today, date: today },
    { label: words.tomorrow, date: plusDays(today, 1) },
  ];

  return (
    <SearchForm action={words.search} dealId={route.params?.dealId} onSearch={search}>
      {changing && <ChangeNotice booked={changing.details} />}
      <RouteFields
        use="buses"
        route={values}
        errors={errors}
        fixed={!!changing}
        onChange={change}
      />
      <Column gap={space.xs}>
        <DateField
          label={words.date}
          value={values.date}
          min={today}
          max={plusDays(today, BOOKING_WINDOW_DAYS)}
          error={errors.date?.message}
          onChange={(date) => change({ date })}
        />
        <ChipRow wrap>
          {soon.map(({ label, date }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={date === values.date}
              onPress={() => change({ date })}
            />
          ))}
        </ChipRow>
      </Column>
    </SearchForm>
  );
}
