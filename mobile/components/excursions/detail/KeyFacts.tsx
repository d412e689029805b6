import { freeCancellationHours } from '@/domain/excursions/quotes';
import type { Excursion } from '@/domain/excursions/schema';
import { formatMinutes } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import { IconRow } from '../../IconRow';
import { RowGroup } from '../../RowGroup';

const { detail: words, card } = strings.excursions;

type Props = { excursion: Excursion; freeCancellation: boolean };

export function KeyFacts({ excursion, freeCancellation }: Props) {
  const { durationMinutes, cutoffMinutes, hotelPickup, languages } = excursion;
  const freeHours = freeCancellationHours(excursion);
  return (
    <RowGroup>
      {freeCancellation && freeHours !== null && (
        <IconRow
          icon="checkmark-circle"
          tone="good"
          title={card.freeCancellation}
          detail={words.refund(100, freeHours)}
        />
      )}
      <IconRow
        icon="time-outline"
        title={words.length(formatMinutes(durationMinutes))}
        detail={cutoffMinutes ? words.cutoff(formatMinutes(cutoffMinutes)) : words.noCutoff}
      />
      {hotelPickup && (
        <IconRow icon="car-outline" title={card.hotelPickup} detail={words.pickupDetail} />
      )}
      <IconRow icon="language-outline" title={words.guidedIn} detail={languages.join(', ')} />
      <IconRow icon="qr-code-outline" title={words.voucher} detail={words.voucherDetail} />
    </RowGroup>
  );
}
