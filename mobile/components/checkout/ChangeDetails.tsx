import type { ReactNode } from 'react';

import type { Booking, Change } from '@/domain/booking/booking';
import { capPolicy } from '@/domain/booking/policy';
import { amountDue, changeRefund } from '@/domain/booking/state';
import { changeFee } from '@/domain/checkout/terms';
import { formatRupees } from '@/domain/money';
import { Card } from '@/mobile/components/Card';
import { Divider } from '@/mobile/components/Divider';
import { Section } from '@/mobile/components/Section';
import { ValueRow } from '@/mobile/components/ValueRow';
import { strings } from '@/mobile/constants/strings';

import { ClashWarning } from './ClashWarning';
import { OrderLine } from './OrderLine';
import { PolicyTerms } from './PolicyTerms';
import { PriceBreakdown } from './PriceBreakdown';

const words = strings.checkout.change;

/** The one figure that a change comes to. */
export function changeBalance(booking: Booking) {
  const refund = changeRefund(booking);
  return {
    totalLabel: refund ? words.back : words.toPay,
    total: formatRupees(refund || amountDue(booking)),
  };
}

type Props = {
  booking: Booking;
  change: Change;
  /** Goes between what changes and what it costs. */
  children?: ReactNode;
};

/** Old and new, the money, and the terms that will then apply. */
export function ChangeDetails({ booking, change, children }: Props) {
  const { totalLabel, total } = changeBalance(booking);
  const fee = changeFee(booking);
  return (
    <>
      <ClashWarning booking={booking} />
      <Card>
        <OrderLine superseded label={words.from} offer={booking.details} />
        <Divider />
        <OrderLine label={words.to} offer={change.details} />
      </Card>
      {children}
      <Section title={strings.checkout.price.title}>
        <PriceBreakdown price={change} offer={change.details}>
          <ValueRow mono label={words.paid} value={formatRupees(booking.totalPaise)} />
          {fee > 0 && <ValueRow mono label={words.kept} value={formatRupees(fee)} />}
          <ValueRow total tone="action" label={totalLabel} value={total} />
        </PriceBreakdown>
      </Section>
      <Section title={words.terms}>
        <PolicyTerms
          policy={capPolicy(change.details.policy, change.refundPct)}
          totalPaise={change.totalPaise}
        />
      </Section>
    </>
  );
}
