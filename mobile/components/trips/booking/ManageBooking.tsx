import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Booking } from '@/domain/booking/booking';
import { canCancel, canChange, cancelRefund } from '@/domain/booking/state';
import { formatRupees } from '@/domain/money';
import type { Instant } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import { useCancelBooking } from '@/mobile/hooks/trips/useCancelBooking';
import { useModifyBooking } from '@/mobile/hooks/trips/useModifyBooking';
import { useSavedTrip } from '@/mobile/hooks/trips/useSavedTrips';
import { useOnline } from '@/mobile/hooks/useOnline';
import { IconRow, type IconRowProps } from '../../IconRow';
import { RowGroup } from '../../RowGroup';
import { Section } from '../../Section';
import { MoveBookingSheet } from '../MoveBookingSheet';
import { CancelSheet } from './CancelSheet';

const { actions: words, sections, move, needsConnection } = strings.trips;

function OnlineRow({ detail, ...row }: IconRowProps) {
  const online = useOnline();
  return <IconRow {...row} disabled={!online} detail={online ? detail : needsConnection} />;
}

export function ManageBooking({ booking, now }: { booking: Booking; now: Instant }) {
  const navigation = useNavigation();
  const [moving, setMoving] = useState(false);
  const trip = useSavedTrip(booking.tripId);
  const cancellation = useCancelBooking(booking);
  const modify = useModifyBooking(booking);
  const refund = cancelRefund(booking, now);

  return (
    <Section title={sections.manage}>
      {trip && (
        <RowGroup>
          <IconRow
            icon="briefcase"
            title={words.viewTrip}
            detail={trip.name}
            onPress={() => navigation.navigate('Trip', { tripId: trip.id }, { pop: true })}
          />
          <OnlineRow icon="swap-horizontal" title={move.title} onPress={() => setMoving(true)} />
        </RowGroup>
      )}
      <RowGroup>
        {canChange(booking, now) && (
          <OnlineRow
            icon="create"
            title={words.modify}
            detail={words.modifyHow[booking.mode]}
            onPress={modify}
          />
        )}
        <OnlineRow
          icon="help-buoy"
          title={words.help}
          detail={words.helpHow}
          onPress={() => navigation.navigate('NewTicket', { bookingId: booking.id })}
        />
        {canCancel(booking, now) && (
          <OnlineRow
            icon="close-circle"
            tone="bad"
            title={words.cancel}
            detail={refund ? words.refundNow(formatRupees(refund)) : words.noRefundNow}
            onPress={cancellation.open}
          />
        )}
      </RowGroup>
      <MoveBookingSheet
        visible={moving}
        booking={booking}
        now={now}
        onClose={() => setMoving(false)}
      />
      <CancelSheet booking={booking} cancellation={cancellation} />
    </Section>
  );
}
