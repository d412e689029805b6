import type { CancellationPolicy } from '@/domain/booking/policy';
import { refundSteps } from '@/domain/checkout/terms';
import { formatRupees } from '@/domain/money';
import { clockOf } from '@/domain/time';
import { formatDay } from '@/domain/timeWords';
import { Icon } from '@/mobile/components/Icon';
import { IconRow } from '@/mobile/components/IconRow';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';
import { useNow } from '@/mobile/hooks/useNow';

const words = strings.checkout.terms;
const REFRESH_MS = 10_000;

type Props = { policy: CancellationPolicy; totalPaise: number };

/** A cancellation policy as the dates still ahead and what each gives back. */
export function PolicyTerms({ policy, totalPaise }: Props) {
  const steps = refundSteps(policy, totalPaise, useNow(REFRESH_MS));
  return (
    <RowGroup>
      {steps.map(({ until, refundPct, refundPaise }) => {
        const isFree = refundPct === 100;
        return (
          <IconRow
            key={until}
            leading={
              <Icon
                name={isFree ? 'checkmark-circle' : 'contrast'}
                tone={isFree ? 'good' : 'warning'}
                size={20}
              />
            }
            title={isFree ? words.free : words.share(refundPct)}
            detail={words.until(formatDay(until), clockOf(until))}
            trailing={<Text variant="figureBody">{formatRupees(refundPaise)}</Text>}
          />
        );
      })}
      <IconRow
        leading={<Icon name="close-circle-outline" tone="quiet" size={20} />}
        title={steps.length ? words.none : words.nonRefundable}
        detail={steps.length ? words.afterwards : words.nonRefundableDetail}
      />
    </RowGroup>
  );
}
