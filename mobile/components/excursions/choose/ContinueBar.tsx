import type { Choice } from '@/domain/excursions/choice';
import type { ExcursionBooking } from '@/domain/excursions/moving';
import { formatRupees } from '@/domain/money';
import type { PlainDate } from '@/domain/time';
import { formatDay } from '@/domain/timeWords';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { useStartCheckout } from '@/mobile/hooks/checkout/useStartCheckout';
import { useOnline } from '@/mobile/hooks/useOnline';
import { ActionBar } from '../../ActionBar';
import { Button } from '../../Button';
import { Notice } from '../../Notice';

const words = strings.excursions.choose;

type Props = { choice: Choice; moving?: ExcursionBooking; onPickDate: (date: PlainDate) => void };

function obstacleTo({ partyProblem, starts, date }: Choice, moving?: ExcursionBooking): string {
  if (partyProblem) return partyProblem;
  if (!starts.length) return words.notRunning(formatDay(date));
  if (starts.some(({ hasRoom }) => hasRoom)) return words.pickTime;
  return (date === moving?.details.date ? words.noOtherTime : words.noRoom)(formatDay(date));
}

/** The total and Continue, or what stands in the way and the nearest way round it. */
export function ContinueBar({ choice, moving, onPickDate }: Props) {
  const startCheckout = useStartCheckout();
  const online = useOnline();
  const { order, nextFree, partyProblem } = choice;

  if (!order) {
    return (
      <>
        <Notice tone="warning" message={obstacleTo(choice, moving)} />
        {nextFree && !partyProblem && (
          <Button
            label={words.nextFree(formatDay(nextFree.date))}
            onPress={() => onPickDate(nextFree.date)}
          />
        )}
      </>
    );
  }
  const { selection, price } = order;
  return (
    <>
      {choice.missesFreeCancellation && (
        <Text variant="smallStrong" tone="warning">
          {words.tooSoonToCancel}
        </Text>
      )}
      <ActionBar
        totalLabel={moving ? words.newTotal : words.total(choice.travelers)}
        total={formatRupees(price.totalPaise)}
        totalNote={`${formatDay(selection.date)}, ${selection.time}`}
        label={words.continue}
        disabled={!online}
        onPress={() =>
          startCheckout({
            selection,
            shownTotalPaise: price.totalPaise,
            changeBookingId: moving?.id,
          })
        }
      />
    </>
  );
}
