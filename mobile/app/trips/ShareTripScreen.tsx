import type { StaticScreenProps } from '@react-navigation/native';
import { sharedPlan } from '@/domain/itinerary/plan';
import { Notice } from '@/mobile/components/Notice';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { NotFoundScreen } from '@/mobile/components/trips/NotFoundScreen';
import { LiveLink } from '@/mobile/components/trips/share/LiveLink';
import { PlanPreview } from '@/mobile/components/trips/share/PlanPreview';
import { ShareButtons } from '@/mobile/components/trips/share/ShareButtons';
import { strings } from '@/mobile/constants/strings';
import { useTrip } from '@/mobile/hooks/trips/useTrip';
import { useTripClock } from '@/mobile/hooks/trips/useTripClock';
import { useOnline } from '@/mobile/hooks/useOnline';
import type { TripParams } from './routes';

const words = strings.trips.share;

export function ShareTripScreen({ route }: StaticScreenProps<TripParams>) {
  const online = useOnline();
  const trip = useTrip(route.params.tripId, useTripClock());
  if (!trip) return <NotFoundScreen kind="noTrip" />;

  const plan = sharedPlan(trip.name, trip.bookings);
  return (
    <Screen footer={<ShareButtons tripId={trip.key} plan={plan} />}>
      {!online && <Notice tone="warning" message={words.offline} />}
      <LiveLink tripId={trip.key} />
      <Notice icon="lock-closed" message={words.privacy} />
      <Section title={words.preview}>
        <PlanPreview plan={plan} />
      </Section>
    </Screen>
  );
}
