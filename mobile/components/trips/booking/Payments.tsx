import type { Booking, Payment, PaymentMethod } from '@/domain/booking/booking';
import { wasCharged } from '@/domain/booking/state';
import { formatRupees } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import { describePaymentMethod, dotted, formatMoment } from '@/mobile/utils/tripWords';
import { PriceBreakdown } from '../../checkout/PriceBreakdown';
import type { IconName } from '../../Icon';
import { IconRow } from '../../IconRow';
import { RowGroup } from '../../RowGroup';
import { Section } from '../../Section';
import { Text } from '../../Text';

const { money: words, sections } = strings.trips;

const ICONS: Record<PaymentMethod, IconName> = {
  card: 'card',
  netbanking: 'business',
  wallet: 'wallet',
};

/** An attempt that was only abandoned never reached the traveler's statement. */
const isWorthListing = ({ status, declineReason }: Payment) =>
  status !== 'failed' || !!declineReason;

export function Payments({ booking }: { booking: Booking }) {
  const payments = booking.payments.filter(isWorthListing);
  return (
    <Section title={sections.payment}>
      <PriceBreakdown price={booking} offer={booking.details} />
      {payments.length > 0 && (
        <RowGroup>
          {payments.map((payment) => (
            <IconRow
              key={payment.id}
              icon={ICONS[payment.method]}
              tone={wasCharged(payment) ? 'good' : 'second'}
              title={describePaymentMethod(payment)}
              detail={dotted(words.payments[payment.status], formatMoment(payment.createdAt))}
              trailing={
                <Text variant="figureBody" struck={payment.status === 'failed'}>
                  {formatRupees(payment.amountPaise)}
                </Text>
              }
            />
          ))}
          {booking.feePaise > 0 && (
            <IconRow
              icon="receipt"
              tone="second"
              title={words.fee}
              detail={words.feeDetail}
              trailing={<Text variant="figureBody">{formatRupees(booking.feePaise)}</Text>}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
