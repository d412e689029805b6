import { useNavigation } from '@react-navigation/native';
import { isPressing, nextStep } from '@/domain/trips/nextStep';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { useTripClock } from '@/mobile/hooks/trips/useTripClock';
import { useTripOverviews } from '@/mobile/hooks/trips/useTripOverviews';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { NextStepCard } from './NextStepCard';
import { TripRow } from './TripRow';

const words = strings.trips.list;
const SHOWN = 2;

/** For Home: the nearest trips, under anything that needs doing today. Nothing when there are none. */
export function UpcomingTrips() {
  const navigation = useNavigation();
  const now = useTripClock();
  const next = nextStep(useSavedBookings(), now);
  const step = next && isPressing(next, now) ? next : null;
  const trips = useTripOverviews(now)
    .upcoming.filter(({ tripId, isCalledOff }) => tripId && !isCalledOff)
    .slice(0, SHOWN);
  if (!trips.length && !step) return null;

  const seeAll = () => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });
  return (
    <Section
      title={words.upcomingTrips}
      action={{ label: words.seeAll, 'aria-label': words.seeAllTrips, onPress: seeAll }}
    >
      {step && <NextStepCard step={step} now={now} />}
      {trips.length > 0 && (
        <RowGroup>
          {trips.map((trip) => (
            <TripRow key={trip.key} trip={trip} now={now} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
