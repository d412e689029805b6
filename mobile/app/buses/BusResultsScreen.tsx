import {
  CommonActions,
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { BUS_TYPES } from '@/domain/buses/offer';
import { busQuery, type BusQuery } from '@/domain/buses/query';
import { toggled } from '@/domain/lists';
import { formatDate } from '@/domain/timeWords';
import { BusCard } from '@/mobile/components/buses/BusCard';
import { Chip, ChipRow } from '@/mobile/components/Chip';
import { DateStrip } from '@/mobile/components/search/DateStrip';
import { IncompleteSearch } from '@/mobile/components/search/IncompleteSearch';
import { ResultsFrame } from '@/mobile/components/search/ResultsFrame';
import { FilteredOut, ResultsList } from '@/mobile/components/search/ResultsList';
import { routeTitle } from '@/mobile/components/search/routeTitle';
import { strings } from '@/mobile/constants/strings';
import type { BusParams } from '@/mobile/hooks/buses/useBusForm';
import { useBusResults } from '@/mobile/hooks/buses/useBusResults';
import {
  changeParams,
  useChangedBooking,
  type BusBooking,
} from '@/mobile/hooks/buses/useChangedBooking';

const words = strings.buses;

function BusResults({ search, changing }: { search: BusQuery; changing?: BusBooking }) {
  const navigation = useNavigation();
  const { query, found, shown, sort, setSort, types, setTypes } = useBusResults(search);
  const change = changeParams(changing);

  return (
    <ResultsFrame
      title={routeTitle(search) ?? words.title}
      summary={formatDate(search.date)}
      onChangeSearch={() =>
        navigation.dispatch(StackActions.popTo('BusSearch', { ...search, ...change }))
      }
      top={
        <DateStrip
          date={search.date}
          onChange={(date) => navigation.dispatch(CommonActions.setParams({ date }))}
        />
      }
      query={query}
      found={found}
      noneTitle={words.none}
    >
      <ResultsList
        query={query}
        results={shown}
        count={words.count(shown.length)}
        sorts={words.sorts}
        sort={sort}
        onSort={setSort}
        whenFilteredOut={<FilteredOut onClear={() => setTypes([])} />}
        draw={(result) => (
          <BusCard
            result={result}
            booked={result.trip.id === changing?.details.trip.id}
            onPress={() => navigation.navigate('SeatMap', { busTripId: result.trip.id, ...change })}
          />
        )}
      >
        <ChipRow>
          {BUS_TYPES.map((type) => (
            <Chip
              key={type}
              label={words.types[type]}
              selected={types.includes(type)}
              onPress={() => setTypes(toggled(types, type))}
            />
          ))}
        </ChipRow>
      </ResultsList>
    </ResultsFrame>
  );
}

export function BusResultsScreen({ route }: StaticScreenProps<BusParams | undefined>) {
  const changing = useChangedBooking(route.params?.changeBookingId);
  const search = busQuery.safeParse(route.params).data;
  return search ? (
    <BusResults search={search} changing={changing} />
  ) : (
    <IncompleteSearch form="BusSearch" />
  );
}
