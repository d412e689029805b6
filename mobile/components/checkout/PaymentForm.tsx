import { useState } from 'react';

import type { Booking, Order } from '@/domain/booking/booking';
import { amountDue, openPayment } from '@/domain/booking/state';
import { hasExpired } from '@/domain/checkout/cards';
import { formatRupees } from '@/domain/money';
import { ActionBar } from '@/mobile/components/ActionBar';
import { Card } from '@/mobile/components/Card';
import { ErrorNotice } from '@/mobile/components/ErrorNotice';
import { Notice } from '@/mobile/components/Notice';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { SkeletonCards } from '@/mobile/components/Skeleton';
import { strings } from '@/mobile/constants/strings';
import type { Paying, WayToPay } from '@/mobile/hooks/checkout/usePay';
import { useSavedCards } from '@/mobile/hooks/travelers/useSavedCards';
import { useOnline } from '@/mobile/hooks/useOnline';
import { serverNow } from '@/mobile/services/clock';
import { useIsPaying } from '@/mobile/store/checkout';

import { ChangeDetails } from './ChangeDetails';
import { HoldCountdown } from './HoldCountdown';
import { NewPriceSheet } from './NewPriceSheet';
import { OrderLine } from './OrderLine';
import { PaymentMethods } from './PaymentMethods';
import { PriceBreakdown } from './PriceBreakdown';
import { PriceMoved } from './PriceMoved';

const words = strings.checkout.payment;

type Props = { booking: Booking; order: Order; declineReason: string | null; paying: Paying };

/** The one thing that the traveler most needs to know before tapping Pay. */
function PaymentNotice({ booking, declineReason, paying }: Props) {
  const online = useOnline();
  const isPaying = useIsPaying(booking.id);
  if (paying.isPending) return null;
  if (!online) {
    const message = isPaying ? words.offlineAfterPaying : words.offline;
    return <Notice tone="warning" icon="cloud-offline" message={message} />;
  }
  if (paying.priceChange) return <PriceMoved {...paying.priceChange} />;
  if (paying.error) return <ErrorNotice error={paying.error} />;
  if (openPayment(booking))
    return <Notice icon="sync" title={words.checking} message={words.unfinished} />;
  return declineReason ? (
    <Notice tone="bad" title={words.declined} message={words.declinedDetail(declineReason)} />
  ) : null;
}

export function PaymentForm(props: Props) {
  const { booking, order, paying } = props;
  const online = useOnline();
  const { data: cards = [], isLoading } = useSavedCards();
  const [picked, setPicked] = useState<WayToPay>();
  const usableCard = cards.find((card) => !hasExpired(card, serverNow()));
  const way =
    picked ?? (usableCard ? { savedMethodId: usableCard.id } : { method: 'card' as const });

  const methods = isLoading ? (
    <SkeletonCards count={2} />
  ) : (
    <PaymentMethods cards={cards} way={way} onChange={setPicked} />
  );
  const footer = (
    <>
      <PaymentNotice {...props} />
      <ActionBar
        totalLabel={strings.checkout.change.toPay}
        total={formatRupees(amountDue(booking))}
        label={paying.priceChange ? words.acceptAndPay : words.pay}
        icon="lock-closed"
        loading={paying.isPending}
        disabled={!online || isLoading}
        onPress={() => paying.pay(way)}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <HoldCountdown order={order} />
      {booking.change ? (
        <ChangeDetails booking={booking} change={booking.change}>
          {methods}
        </ChangeDetails>
      ) : (
        <>
          <Card>
            <OrderLine offer={order.details} />
          </Card>
          {methods}
          <Section title={strings.checkout.price.title}>
            <PriceBreakdown price={order} offer={order.details} />
          </Section>
        </>
      )}
      {paying.priceChange && (
        <NewPriceSheet {...paying.priceChange} onAccept={() => paying.pay(way)} />
      )}
    </Screen>
  );
}
