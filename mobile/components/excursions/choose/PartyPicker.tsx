import { mostOf, type Choice } from '@/domain/excursions/choice';
import type { ExcursionOption, TicketType } from '@/domain/excursions/schema';
import { formatRupees } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import { RowGroup } from '../../RowGroup';
import { Stepper } from '../../Stepper';
import { Text } from '../../Text';

const words = strings.excursions.choose;
// An upper limit beyond this is an editor's way of saying that there is none.
const OLDEST_LIMIT = 98;

function describe(ticket: TicketType, { groupPricePaise }: ExcursionOption): string {
  const { minAge, maxAge, pricePaise, takesPlace } = ticket;
  return [
    words.ages(minAge, maxAge > OLDEST_LIMIT ? null : maxAge),
    pricePaise ? words.each(formatRupees(pricePaise)) : groupPricePaise === null && words.free,
    !takesPlace && words.onLap,
  ]
    .filter(Boolean)
    .join(' · ');
}

type Props = { choice: Choice; onCount: (ticketId: string, count: number) => void };

export function PartyPicker({ choice, onCount }: Props) {
  const { option, party } = choice;
  return (
    <>
      <RowGroup>
        {option.tickets.map((ticket) => (
          <Stepper
            key={ticket.id}
            label={ticket.name}
            detail={describe(ticket, option)}
            value={party[ticket.id] ?? 0}
            max={mostOf(ticket, choice)}
            onChange={(count) => onCount(ticket.id, count)}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="quiet">
        {words.partyRange(option.minParty, option.maxParty)}
      </Text>
    </>
  );
}
