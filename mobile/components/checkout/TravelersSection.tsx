import type { Offer } from '@/domain/booking/offer';
import { slotsOf } from '@/domain/booking/slots';
import { Notice } from '@/mobile/components/Notice';
import { Section } from '@/mobile/components/Section';
import { strings } from '@/mobile/constants/strings';
import { useTravelers } from '@/mobile/hooks/travelers/useTravelers';
import { describeError } from '@/mobile/services/errors';

import { TravelerCard } from './TravelerCard';

const words = strings.travelers;

export function TravelersSection({ offer }: { offer: Offer }) {
  const { data: profiles, error, refetch } = useTravelers();
  return (
    <Section title={words.title}>
      {profiles?.length === 0 && (
        <Notice icon="person-add" title={words.empty.title} message={words.atReview.noProfiles} />
      )}
      {!profiles && error && (
        <Notice
          tone="warning"
          title={words.atReview.notLoaded}
          message={describeError(error)}
          action={{ label: strings.common.retry, variant: 'secondary', onPress: refetch }}
        />
      )}
      {slotsOf(offer).map((slot, index) => (
        <TravelerCard key={index} offer={offer} slot={slot} index={index} />
      ))}
    </Section>
  );
}
