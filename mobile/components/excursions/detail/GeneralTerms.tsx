import type { Excursion } from '@/domain/excursions/schema';
import { sortedBy } from '@/domain/lists';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../../Card';
import { Points } from './Points';

const words = strings.excursions.detail;

/** The cancellation policy before there is a departure to give it dates and amounts. */
export function GeneralTerms({ cancellation }: Pick<Excursion, 'cancellation'>) {
  const refunds = sortedBy(cancellation, ({ hoursBefore }) => -hoursBefore).map(
    ({ refundPct, hoursBefore }) => words.refund(refundPct, hoursBefore),
  );
  return (
    <Card>
      <Points lines={refunds} icon="checkmark" tone="good" />
      <Points
        lines={[refunds.length ? words.noRefundAfter : words.nonRefundable]}
        icon="close"
        tone="bad"
      />
      <Points lines={[words.operatorCancels]} icon="shield-checkmark-outline" />
    </Card>
  );
}
