import type { StaticScreenProps } from '@react-navigation/native';
import { MAX_GUESTS_PER_ROOM, MAX_NIGHTS, MAX_ROOMS } from '@/domain/hotels/query';
import { BOOKING_WINDOW_DAYS, movedEnd } from '@/domain/searchDates';
import { daysBetween, plusDays } from '@/domain/time';
import { DateField } from '@/mobile/components/DateField';
import { Row } from '@/mobile/components/Layout';
import { PlaceField } from '@/mobile/components/places/PlaceField';
import { RowGroup } from '@/mobile/components/RowGroup';
import { SearchForm } from '@/mobile/components/search/SearchForm';
import { Stepper } from '@/mobile/components/Stepper';
import { strings } from '@/mobile/constants/strings';
import { useHotelForm, type HotelParams } from '@/mobile/hooks/hotels/useHotelForm';
import { useToday } from '@/mobile/hooks/search/useToday';

const words = strings.hotels;

export function HotelSearchScreen({ route }: StaticScreenProps<HotelParams | undefined>) {
  const { values, errors, change, search } = useHotelForm(route.params);
  const { keyword, placeId, checkIn, checkOut, rooms, guests } = values;
  const today = useToday();
  const calendar = { grow: true, range: { start: checkIn, end: checkOut } };

  function bookRooms(count: number) {
    change({
      rooms: count,
      guests: Math.min(Math.max(guests, count), count * MAX_GUESTS_PER_ROOM),
    });
  }

  return (
    <SearchForm action={words.search} dealId={route.params?.dealId} onSearch={search}>
      <PlaceField
        use="hotels"
        label={words.where}
        icon="location"
        placeId={placeId}
        text={keyword}
        error={errors.keyword?.message}
        onPick={({ id, name }) => change({ keyword: name, placeId: id })}
        asTyped={{
          title: words.searchFor,
          onPick: (typed) => change({ keyword: typed, placeId: null }),
        }}
      />
      <Row align="flex-start">
        <DateField
          {...calendar}
          label={words.checkIn}
          value={checkIn}
          min={today}
          max={plusDays(today, BOOKING_WINDOW_DAYS)}
          error={errors.checkIn?.message}
          onChange={(day) => change({ checkIn: day, checkOut: movedEnd(checkIn, checkOut, day) })}
        />
        <DateField
          {...calendar}
          label={words.checkOut}
          value={checkOut}
          min={plusDays(checkIn, 1)}
          max={plusDays(checkIn, MAX_NIGHTS)}
          hint={words.nights(daysBetween(checkIn, checkOut))}
          error={errors.checkOut?.message}
          onChange={(day) => change({ checkOut: day })}
        />
      </Row>
      <RowGroup>
        <Stepper label={words.rooms} value={rooms} min={1} max={MAX_ROOMS} onChange={bookRooms} />
        <Stepper
          label={words.guests}
          detail={words.guestsPerRoom(MAX_GUESTS_PER_ROOM)}
          value={guests}
          min={rooms}
          max={rooms * MAX_GUESTS_PER_ROOM}
          onChange={(count) => change({ guests: count })}
        />
      </RowGroup>
    </SearchForm>
  );
}
