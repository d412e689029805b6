import type { Booking } from '@/domain/booking/booking';
import { fullName } from '@/domain/names';
import { strings } from '@/mobile/constants/strings';
import { IconRow } from '../../IconRow';
import { RowGroup } from '../../RowGroup';
import { Section } from '../../Section';

export function BookedTravelers({ booking: { travelers, answers } }: { booking: Booking }) {
  if (!travelers.length) return null;
  return (
    <Section title={strings.trips.sections.travelers}>
      <RowGroup>
        {travelers.map((traveler, index) => (
          <IconRow
            key={index}
            icon="person"
            tone="second"
            title={fullName(traveler)}
            detail={traveler.label}
          />
        ))}
        {answers.map(({ question, answer }) => (
          <IconRow
            key={question}
            icon="chatbubble"
            tone="second"
            title={answer}
            detail={question}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
