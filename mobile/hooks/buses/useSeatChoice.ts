import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { priceOfChange } from '@/domain/booking/changes';
import { MAX_SEATS } from '@/domain/buses/offer';
import { inBookedOrder, pickSeat, seatPurchase, stillAvailable } from '@/domain/buses/seats';
import { priceOf } from '@/domain/deals/rules';
import { MINUTE } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import { useCheckoutStore } from '@/mobile/store/checkout';
import { showToast } from '@/mobile/store/toast';
import { useStartCheckout } from '../checkout/useStartCheckout';
import { useDeals } from '../home/useDeals';
import { useNow } from '../useNow';
import { changeParams, useChangedBooking } from './useChangedBooking';
import { useLiveSeats } from './useLiveSeats';

/** The seats and boarding point being picked. A change keeps its number of seats. */
export function useSeatChoice(busTripId: string, changeBookingId?: string) {
  const start = useStartCheckout();
  const now = useNow(MINUTE);
  const deals = useDeals().data ?? [];
  const changing = useChangedBooking(changeBookingId);
  const unpaidId = useCheckoutStore(({ heldId }) => heldId);
  // Kept after its release, since the listener hears of that a moment later.
  const [ownId, setOwnId] = useState(unpaidId);
  if (unpaidId && unpaidId !== ownId) setOwnId(unpaidId);
  const query = useLiveSeats(busTripId, changing?.id ?? ownId);
  const [tapped, setTapped] = useState<string[]>();
  const [pointId, chooseBoardingPoint] = useState<string>();

  const map = query.data;
  const kept = changing?.details.trip.id === busTripId ? changing.details : undefined;
  const wanted = tapped ?? kept?.seats ?? [];
  const seats = stillAvailable(wanted, map?.seats ?? []);
  const picked = seats.map(({ seatNo }) => seatNo);
  const boardingPoint = map?.boardingPoints.find(
    ({ id }) => id === (pointId ?? kept?.boardingPoint.id),
  );
  const needed = changing?.details.seats.length;
  const limit = needed ?? MAX_SEATS;

  function priceOfPicks() {
    if (!map || !seats.length) return undefined;
    const purchase = seatPurchase(map.trip, seats, boardingPoint);
    if (!changing) return priceOf(purchase, deals, now);
    const { basePaise, taxPaise, start: at } = purchase;
    const { details } = changing;
    const moved = {
      ...details,
      basePaise,
      taxPaise,
      trip: map.trip,
      boardingPoint: { ...details.boardingPoint, at },
    };
    return priceOfChange(changing, moved, deals, now);
  }
  const price = priceOfPicks();

  function tapSeat(seatNo: string) {
    const next = pickSeat(picked, seatNo, limit);
    void (next ? selectionAsync() : notificationAsync(NotificationFeedbackType.Warning));
    if (next) setTapped(next);
    else showToast(strings.buses.seatMap.tooMany(limit), 'bad');
  }

  function proceed() {
    if (!price || !boardingPoint) return;
    void start({
      selection: {
        mode: 'bus',
        busTripId,
        seats: inBookedOrder(picked, kept?.seats),
        boardingPointId: boardingPoint.id,
      },
      shownTotalPaise: price.totalPaise,
      ...changeParams(changing),
    });
  }

  return {
    query,
    changing,
    picked,
    /** Picks that someone else has taken in the meantime. */
    lost: map ? wanted.filter((seatNo) => !picked.includes(seatNo)) : [],
    limit,
    hasSeats: picked.length >= (needed ?? 1),
    isAsBooked:
      !!kept &&
      boardingPoint?.id === kept.boardingPoint.id &&
      picked.every((seatNo) => kept.seats.includes(seatNo)),
    boardingPoint,
    price,
    tapSeat,
    chooseBoardingPoint,
    proceed,
  };
}
