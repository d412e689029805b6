import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import type { HotelQuery } from '@/domain/hotels/query';
import type { HotelResult } from '@/domain/hotels/results';
import { MINUTE } from '@/domain/time';
import { formatDay } from '@/domain/timeWords';
import { Button } from '@/mobile/components/Button';
import { HotelCard } from '@/mobile/components/hotels/HotelCard';
import { HotelMap } from '@/mobile/components/hotels/HotelMap';
import { Notice } from '@/mobile/components/Notice';
import { IncompleteSearch } from '@/mobile/components/search/IncompleteSearch';
import { ResultsFrame } from '@/mobile/components/search/ResultsFrame';
import { ResultsList } from '@/mobile/components/search/ResultsList';
import { strings } from '@/mobile/constants/strings';
import { hotelParamsOf, hotelQueryIn, type HotelParams } from '@/mobile/hooks/hotels/useHotelForm';
import { useHotelResults } from '@/mobile/hooks/hotels/useHotelResults';
import { useNow } from '@/mobile/hooks/useNow';

const words = strings.hotels;

function HotelResults({ search }: { search: HotelQuery }) {
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const [onMap, setOnMap] = useState(false);
  const { query, shown, origin, sort, sortBy, centreNote } = useHotelResults(search);
  const { keyword, placeId, ...stay } = search;
  const found = shown.length;

  useLayoutEffect(() => {
    const toggle = (
      <Button
        variant="text"
        icon={onMap ? 'list' : 'map-outline'}
        label={onMap ? words.list : words.map}
        onPress={() => setOnMap(!onMap)}
      />
    );
    navigation.setOptions({ headerRight: () => (found ? toggle : null) });
  }, [navigation, onMap, found]);

  const draw = (result: HotelResult) => (
    <HotelCard
      result={result}
      origin={origin}
      now={now}
      onPress={() =>
        navigation.navigate('HotelDetail', { ...stay, hotelId: result.offer.hotel.id })
      }
    />
  );

  return (
    <ResultsFrame
      title={keyword}
      summary={`${formatDay(stay.checkIn)} – ${formatDay(stay.checkOut)} · ${words.party(stay.rooms, stay.guests)}`}
      onChangeSearch={() =>
        navigation.dispatch(StackActions.popTo('HotelSearch', hotelParamsOf(search)))
      }
      query={query}
      found={found}
      noneHint={query.data?.cityCentre ? undefined : words.checkName}
      noneTitle={words.none}
    >
      {onMap ? (
        <HotelMap results={shown} draw={draw} />
      ) : (
        <ResultsList
          query={query}
          results={shown}
          count={words.count(found)}
          sorts={words.sorts}
          sort={sort}
          onSort={sortBy}
          draw={draw}
        >
          {centreNote ? <Notice icon="locate" message={centreNote} /> : null}
        </ResultsList>
      )}
    </ResultsFrame>
  );
}

export function HotelResultsScreen({ route }: StaticScreenProps<HotelParams>) {
  const search = hotelQueryIn(route.params);
  return search ? <HotelResults search={search} /> : <IncompleteSearch form="HotelSearch" />;
}
