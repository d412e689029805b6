import {
  CommonActions,
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { LAST_MINUTE_HOURS } from '@/domain/deals/rules';
import type { FlightQuery } from '@/domain/flights/query';
import { NO_FLIGHT_FILTERS, type FlightResult } from '@/domain/flights/results';
import { returnAfter } from '@/domain/searchDates';
import { plusDays } from '@/domain/time';
import { formatDay } from '@/domain/timeWords';
import { EmptyState } from '@/mobile/components/EmptyState';
import { FlightCard } from '@/mobile/components/flights/FlightCard';
import { FlightFilterBar } from '@/mobile/components/flights/FlightFilterBar';
import { describeParty } from '@/mobile/components/flights/PassengersField';
import { DateStrip } from '@/mobile/components/search/DateStrip';
import { IncompleteSearch } from '@/mobile/components/search/IncompleteSearch';
import { ResultsFrame } from '@/mobile/components/search/ResultsFrame';
import { FilteredOut, ResultsList } from '@/mobile/components/search/ResultsList';
import { routeTitle } from '@/mobile/components/search/routeTitle';
import { strings } from '@/mobile/constants/strings';
import { useStartCheckout } from '@/mobile/hooks/checkout/useStartCheckout';
import {
  flightParamsOf,
  flightQueryIn,
  type FlightParams,
} from '@/mobile/hooks/flights/useFlightForm';
import { useFlightResults } from '@/mobile/hooks/flights/useFlightResults';
import { useToday } from '@/mobile/hooks/search/useToday';

const words = strings.flights;

function FlightResults({ search }: { search: FlightQuery }) {
  const navigation = useNavigation();
  const start = useStartCheckout();
  const today = useToday();
  const { query, found, shown, airlines, sort, setSort, filters, setFilters } =
    useFlightResults(search);
  const { date, returnDate } = search;
  const count = words.count(shown.length);
  const days = returnDate ? `${formatDay(date)} – ${formatDay(returnDate)}` : formatDay(date);

  function leaveOn(day: string) {
    const moved = {
      ...search,
      date: day,
      returnDate: returnAfter(date, returnDate, day),
    };
    navigation.dispatch(CommonActions.setParams(flightParamsOf(moved)));
  }

  function select({ offer: { offerId }, price }: FlightResult) {
    void start({ selection: { mode: 'flight', offerId }, shownTotalPaise: price.totalPaise });
  }

  const tooFarAhead = filters.lastMinute && date >= plusDays(today, LAST_MINUTE_HOURS / 24);
  const whenFilteredOut = tooFarAhead ? (
    <EmptyState
      icon="flash-outline"
      tone="gold"
      title={words.noLastMinute(LAST_MINUTE_HOURS)}
      message={words.noLastMinuteHint}
      action={{ label: words.seeTomorrow, onPress: () => leaveOn(plusDays(today, 1)) }}
    />
  ) : (
    <FilteredOut onClear={() => setFilters(NO_FLIGHT_FILTERS)} />
  );

  return (
    <ResultsFrame
      title={routeTitle(search) ?? words.title}
      summary={`${days} · ${describeParty(search)}`}
      onChangeSearch={() =>
        navigation.dispatch(StackActions.popTo('FlightSearch', flightParamsOf(search)))
      }
      top={<DateStrip date={date} onChange={leaveOn} />}
      query={query}
      found={found}
      noneTitle={words.none}
    >
      <ResultsList
        query={query}
        results={shown}
        count={count}
        sorts={words.sorts}
        sort={sort}
        onSort={setSort}
        whenFilteredOut={whenFilteredOut}
        draw={(result) => <FlightCard result={result} onSelect={select} />}
      >
        <FlightFilterBar
          filters={filters}
          airlines={airlines}
          matching={count}
          onChange={setFilters}
        />
      </ResultsList>
    </ResultsFrame>
  );
}

export function FlightResultsScreen({ route }: StaticScreenProps<FlightParams>) {
  const search = flightQueryIn(route.params);
  return search ? <FlightResults search={search} /> : <IncompleteSearch form="FlightSearch" />;
}
