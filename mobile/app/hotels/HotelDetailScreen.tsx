import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { daysBetween, MINUTE } from '@/domain/time';
import { formatRupees } from '@/domain/money';
import { formatTime } from '@/domain/timeWords';
import { ActionBar } from '@/mobile/components/ActionBar';
import { Card } from '@/mobile/components/Card';
import { Divider } from '@/mobile/components/Divider';
import { EmptyState } from '@/mobile/components/EmptyState';
import { HotelFacts } from '@/mobile/components/hotels/HotelFacts';
import { HotelHeading } from '@/mobile/components/hotels/HotelHeading';
import { RoomCard } from '@/mobile/components/hotels/RoomCard';
import { Column } from '@/mobile/components/Layout';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { ValueRow } from '@/mobile/components/ValueRow';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useRoomChoice } from '@/mobile/hooks/hotels/useRoomChoice';
import { useNow } from '@/mobile/hooks/useNow';
import { useOnline } from '@/mobile/hooks/useOnline';
import type { HotelDetailParams } from './routes';

const words = strings.hotels;

export function HotelDetailScreen({ route: { params } }: StaticScreenProps<HotelDetailParams>) {
  const navigation = useNavigation();
  const online = useOnline();
  const now = useNow(MINUTE);
  const { query, chosen, choose, select } = useRoomChoice(params);
  const nights = daysBetween(params.checkIn, params.checkOut);

  const footer = chosen && (
    <ActionBar
      total={formatRupees(chosen.price.totalPaise)}
      totalNote={chosen.offer.room.name}
      label={words.select}
      disabled={!online}
      onPress={select}
    />
  );
  const noRooms = (
    <EmptyState
      icon="bed-outline"
      title={words.noRooms}
      message={strings.places.search.tryOtherDates}
      action={{ label: words.otherHotels, onPress: navigation.goBack }}
    />
  );

  return (
    <Screen footer={footer}>
      <QueryState query={query}>
        {({ hotel, description, rooms }) =>
          chosen ? (
            <>
              <Card>
                <HotelHeading large hotel={hotel} whereabouts={hotel.city} />
                <Divider />
                <ValueRow mono label={words.checkIn} value={formatTime(chosen.offer.checkIn)} />
                <ValueRow mono label={words.checkOut} value={formatTime(chosen.offer.checkOut)} />
                <ValueRow
                  label={words.nights(nights)}
                  value={words.party(params.rooms, params.guests)}
                />
              </Card>
              <Section title={words.chooseRoom}>
                <Column role="radiogroup" aria-label={words.chooseRoom} gap={space.md}>
                  {rooms.map((room) => (
                    <RoomCard
                      key={room.offer.offerId}
                      result={room}
                      nights={nights}
                      now={now}
                      chosen={room === chosen}
                      onPress={() => choose(room.offer.offerId)}
                    />
                  ))}
                </Column>
              </Section>
              <HotelFacts hotel={hotel} description={description} />
            </>
          ) : (
            noRooms
          )
        }
      </QueryState>
    </Screen>
  );
}
