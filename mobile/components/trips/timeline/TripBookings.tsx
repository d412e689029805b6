import { useState } from 'react';
import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import type { Instant } from '@/domain/time';
import type { TripOverview } from '@/domain/trips/overview';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { usePhone } from '@/mobile/hooks/usePhone';
import { calendarFor } from '@/mobile/services/tripFiles';
import { showError } from '@/mobile/store/toast';
import { Button } from '../../Button';
import { IconButton } from '../../IconButton';
import { Row } from '../../Layout';
import { RowGroup } from '../../RowGroup';
import { Section } from '../../Section';
import { Text } from '../../Text';
import { BookingRow } from '../BookingRow';
import { MoveBookingSheet } from '../MoveBookingSheet';

const { timeline: words, move } = strings.trips;

export function TripBookings({ trip, now }: { trip: TripOverview; now: Instant }) {
  const phone = usePhone();
  const [moving, setMoving] = useState<{ booking: Booking; visible: boolean }>();
  return (
    <Section title={words.bookings}>
      <RowGroup>
        {trip.bookings.map((booking) => (
          <Row key={booking.id} gap={space.xs} style={{ paddingRight: space.sm }}>
            <BookingRow booking={booking} now={now} beside />
            <IconButton
              icon="swap-horizontal"
              tone="action"
              label={move.booking(outlineOf(booking.details).title)}
              onPress={() => setMoving({ booking, visible: true })}
            />
          </Row>
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={words.addToCalendar}
        onPress={() => phone.shareFile(calendarFor(trip.name, trip.bookings)).catch(showError)}
      />
      <Text variant="small" tone="quiet" center>
        {words.localTimes}
      </Text>
      {moving && (
        <MoveBookingSheet
          {...moving}
          now={now}
          onClose={() => setMoving({ ...moving, visible: false })}
        />
      )}
    </Section>
  );
}
