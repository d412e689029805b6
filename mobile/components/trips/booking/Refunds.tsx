import type { Booking, Payment, Refund } from '@/domain/booking/booking';
import { formatRupees } from '@/domain/money';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { describePaymentMethod, formatMoment } from '@/mobile/utils/tripWords';
import { Card } from '../../Card';
import { Column, Row } from '../../Layout';
import { Section } from '../../Section';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { Milestone } from './Milestone';

const { money: words, sections } = strings.trips;

function RefundCard({ refund, payment }: { refund: Refund; payment: Payment | undefined }) {
  const { amountPaise, status, reason, createdAt, completedAt, failures } = refund;
  const method = payment ? describePaymentMethod(payment) : words.yourAccount;
  return (
    <Card testID="refund" style={{ gap: space.md }}>
      <Column gap={0}>
        <Row spread wrap>
          <Text variant="figureLarge">{formatRupees(amountPaise)}</Text>
          <Tag label={words.refund[status]} tone={status === 'succeeded' ? 'good' : 'action'} />
        </Row>
        <Text variant="small" tone="second">
          {words.reasons[reason]}
        </Text>
      </Column>
      <Column gap={0}>
        <Milestone tone="good" title={words.started} lines={[formatMoment(createdAt)]} />
        {completedAt ? (
          <Milestone
            last
            tone="good"
            title={words.sent(method)}
            lines={[formatMoment(completedAt), words.bankTime]}
          />
        ) : (
          <Milestone
            last
            ahead
            title={words.sending(method)}
            lines={failures ? [words.delayed] : []}
          />
        )}
      </Column>
    </Card>
  );
}

export function Refunds({ booking: { refunds, payments } }: { booking: Booking }) {
  if (!refunds.length) return null;
  return (
    <Section title={sections.refunds}>
      {refunds.map((refund) => (
        <RefundCard
          key={refund.id}
          refund={refund}
          payment={payments.find(({ id }) => id === refund.paymentId)}
        />
      ))}
    </Section>
  );
}
