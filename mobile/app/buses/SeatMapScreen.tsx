import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { formatRupees } from '@/domain/money';
import { formatDate } from '@/domain/timeWords';
import { ActionBar } from '@/mobile/components/ActionBar';
import { BoardingPoints } from '@/mobile/components/buses/BoardingPoints';
import { BusHeading } from '@/mobile/components/buses/BusHeading';
import { Decks } from '@/mobile/components/buses/Decks';
import { SeatLegend } from '@/mobile/components/buses/SeatLegend';
import { Card } from '@/mobile/components/Card';
import { Notice } from '@/mobile/components/Notice';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { Sheet } from '@/mobile/components/Sheet';
import { SkeletonCards } from '@/mobile/components/Skeleton';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { useSeatChoice } from '@/mobile/hooks/buses/useSeatChoice';
import { useOnline } from '@/mobile/hooks/useOnline';
import type { SeatMapParams } from './routes';

const words = strings.buses.seatMap;

export function SeatMapScreen({ route: { params } }: StaticScreenProps<SeatMapParams>) {
  const online = useOnline();
  const [boarding, setBoarding] = useState(false);
  const choice = useSeatChoice(params.busTripId, params.changeBookingId);
  const { query, changing, picked, lost, limit, hasSeats, boardingPoint, price } = choice;

  const total = price && {
    total: formatRupees(price.totalPaise),
    totalLabel: changing && words.newTotal,
    totalNote: words.picked(picked),
  };
  const prompt = changing ? words.pickExactly(limit) : words.pickUpTo(limit);
  const footer = query.data && (
    <>
      {lost.length > 0 && <Notice tone="warning" message={words.taken(lost)} />}
      <ActionBar
        {...total}
        label={hasSeats ? words.boardingPoint : prompt}
        disabled={!hasSeats}
        onPress={() => setBoarding(true)}
      />
    </>
  );

  // The sheet hides when the last pick is taken, and must not spring back with the next one.
  function tapSeat(seatNo: string) {
    setBoarding(false);
    choice.tapSeat(seatNo);
  }

  function proceed() {
    setBoarding(false);
    choice.proceed();
  }

  return (
    <Screen footer={footer}>
      <QueryState query={query} skeleton={<SkeletonCards count={1} pictureHeight={360} />}>
        {({ trip, seats, boardingPoints }) => (
          <>
            <Card>
              <Text variant="label">{formatDate(trip.from.at)}</Text>
              <BusHeading trip={trip} />
            </Card>
            <SeatLegend />
            <Decks seats={seats} picked={picked} onTap={tapSeat} />
            {seats.some(({ state }) => state === 'held') && (
              <Text variant="small" tone="second" center>
                {words.heldNote}
              </Text>
            )}
            <Sheet
              visible={boarding && hasSeats}
              title={words.chooseBoarding}
              onClose={() => setBoarding(false)}
              footer={
                <ActionBar
                  {...total}
                  label={choice.isAsBooked ? words.asBooked : words.continue}
                  disabled={!boardingPoint || !online || choice.isAsBooked}
                  onPress={proceed}
                />
              }
            >
              {lost.length > 0 && <Notice tone="warning" message={words.taken(lost)} />}
              <BoardingPoints
                points={boardingPoints}
                chosenId={boardingPoint?.id}
                onChoose={choice.chooseBoardingPoint}
              />
            </Sheet>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
