import { useController } from 'react-hook-form';

import type { Offer } from '@/domain/booking/offer';
import type { ReviewEntry } from '@/domain/checkout/prefill';
import { tripsAround } from '@/domain/trips/grouping';
import { ChoiceRow } from '@/mobile/components/ChoiceRow';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Section } from '@/mobile/components/Section';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { useSavedTrips } from '@/mobile/hooks/trips/useSavedTrips';

const words = strings.checkout.sharing;

/** Asks before a booking appears on a link that other people already have. */
export function SharedTripSection({ offer }: { offer: Offer }) {
  const {
    field: { value, onChange },
  } = useController<ReviewEntry, 'joinsSharedTrip'>({ name: 'joinsSharedTrip' });
  const trip = tripsAround(offer, useSavedTrips(), useSavedBookings()).find(
    ({ shareEnabled }) => shareEnabled,
  );
  if (!trip) return null;
  const isJoining = value === trip.id;
  return (
    <Section title={words.title}>
      <RowGroup>
        <ChoiceRow
          kind="checkbox"
          title={words.join(trip.name)}
          detail={words.detail}
          selected={isJoining}
          onPress={() => onChange(isJoining ? null : trip.id)}
        />
      </RowGroup>
    </Section>
  );
}
