import type { StaticScreenProps } from '@react-navigation/native';
import { canCancel } from '@/domain/booking/state';
import { waitOf } from '@/domain/trips/standing';
import { PolicyTerms } from '@/mobile/components/checkout/PolicyTerms';
import { RateExcursion } from '@/mobile/components/excursions/RateExcursion';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { BookedTravelers } from '@/mobile/components/trips/booking/BookedTravelers';
import { BookingHistory } from '@/mobile/components/trips/booking/BookingHistory';
import { CheckIns } from '@/mobile/components/trips/booking/CheckIns';
import { ManageBooking } from '@/mobile/components/trips/booking/ManageBooking';
import { OnTheDay } from '@/mobile/components/trips/booking/OnTheDay';
import { Payments } from '@/mobile/components/trips/booking/Payments';
import { PendingOrder, PendingOrderBar } from '@/mobile/components/trips/booking/PendingOrder';
import { QuickActions } from '@/mobile/components/trips/booking/QuickActions';
import { Refunds } from '@/mobile/components/trips/booking/Refunds';
import { SetbackNotice } from '@/mobile/components/trips/booking/SetbackNotice';
import { Ticket } from '@/mobile/components/trips/booking/Ticket';
import { LastUpdated } from '@/mobile/components/trips/LastUpdated';
import { NotFoundScreen } from '@/mobile/components/trips/NotFoundScreen';
import { OfferSummary } from '@/mobile/components/trips/OfferSummary';
import { strings } from '@/mobile/constants/strings';
import { useJumpToManage } from '@/mobile/hooks/trips/useJumpToManage';
import { useSavedBooking } from '@/mobile/hooks/trips/useSavedBooking';
import { useTripClock } from '@/mobile/hooks/trips/useTripClock';
import { syncTrips } from '@/mobile/store/tripSync';
import type { BookingDetailParams } from './routes';

const { sections } = strings.trips;

export function BookingDetailScreen({ route }: StaticScreenProps<BookingDetailParams>) {
  const now = useTripClock();
  const booking = useSavedBooking(route.params.bookingId);
  const scrollRef = useJumpToManage(!!booking);
  if (!booking) return <NotFoundScreen kind="noBooking" />;

  const wait = waitOf(booking, now);
  return (
    // A change or a cancellation starts the screen again from the top, where it shows.
    <Screen
      key={`${booking.id}-${booking.sequence}`}
      scrollRef={scrollRef}
      onRefresh={syncTrips}
      footer={wait && <PendingOrderBar booking={booking} wait={wait} />}
    >
      <LastUpdated tight />
      <SetbackNotice booking={booking} now={now} />
      {wait && <PendingOrder booking={booking} wait={wait} now={now} />}
      <Ticket booking={booking} now={now} />
      <QuickActions booking={booking} />
      <Refunds booking={booking} />
      <RateExcursion booking={booking} />
      <CheckIns booking={booking} now={now} />
      <OnTheDay booking={booking} />
      <Section title={sections.itinerary}>
        <OfferSummary offer={booking.details} />
      </Section>
      <BookedTravelers booking={booking} />
      <Payments booking={booking} />
      {canCancel(booking, now) && (
        <Section title={sections.policy}>
          <PolicyTerms policy={booking.details.policy} totalPaise={booking.totalPaise} />
        </Section>
      )}
      <BookingHistory booking={booking} now={now} />
      <ManageBooking booking={booking} now={now} />
    </Screen>
  );
}
