import type { StaticScreenProps } from '@react-navigation/native';
import { BOOKING_WINDOW_DAYS, returnAfter } from '@/domain/searchDates';
import { plusDays } from '@/domain/time';
import { DateField } from '@/mobile/components/DateField';
import { PassengersField } from '@/mobile/components/flights/PassengersField';
import { Row } from '@/mobile/components/Layout';
import { RouteFields } from '@/mobile/components/search/RouteFields';
import { SearchForm } from '@/mobile/components/search/SearchForm';
import { Segments } from '@/mobile/components/Segments';
import { strings } from '@/mobile/constants/strings';
import { useFlightForm, type FlightParams } from '@/mobile/hooks/flights/useFlightForm';
import { useToday } from '@/mobile/hooks/search/useToday';

const words = strings.flights;
const USUAL_TRIP_DAYS = 3;
const TRIP_TYPES = [
  { value: 'oneWay', label: words.oneWay },
  { value: 'roundTrip', label: words.roundTrip },
] as const;

export function FlightSearchScreen({ route }: StaticScreenProps<FlightParams | undefined>) {
  const { values, errors, change, search } = useFlightForm(route.params);
  const { date, returnDate } = values;
  const today = useToday();
  const calendar = {
    grow: true,
    max: plusDays(today, BOOKING_WINDOW_DAYS),
    range: { start: date, end: returnDate ?? undefined },
  };

  function leaveOn(day: string) {
    change({ date: day, returnDate: returnAfter(date, returnDate, day) });
  }

  return (
    <SearchForm action={words.search} dealId={route.params?.dealId} onSearch={search}>
      <Segments
        label={words.tripType}
        options={TRIP_TYPES}
        value={returnDate ? 'roundTrip' : 'oneWay'}
        onChange={(type) =>
          change({
            returnDate: type === 'oneWay' ? null : (returnDate ?? plusDays(date, USUAL_TRIP_DAYS)),
          })
        }
      />
      <RouteFields use="flights" route={values} errors={errors} onChange={change} />
      <Row align="flex-start">
        <DateField
          {...calendar}
          label={words.departure}
          value={date}
          min={today}
          error={errors.date?.message}
          onChange={leaveOn}
        />
        {returnDate ? (
          <DateField
            {...calendar}
            label={words.return}
            value={returnDate}
            min={date}
            error={errors.returnDate?.message}
            onChange={(day) => change({ returnDate: day })}
          />
        ) : null}
      </Row>
      <PassengersField
        party={values}
        error={(errors.adults ?? errors.infants)?.message}
        onChange={change}
      />
    </SearchForm>
  );
}
