import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Booking } from '@/domain/booking/booking';
import { amountDue } from '@/domain/booking/state';
import { ActionBar } from '@/mobile/components/ActionBar';
import { ErrorNotice } from '@/mobile/components/ErrorNotice';
import { Screen } from '@/mobile/components/Screen';
import { strings } from '@/mobile/constants/strings';
import { usePay } from '@/mobile/hooks/checkout/usePay';
import { useProgress } from '@/mobile/hooks/checkout/useProgress';
import { useOnline } from '@/mobile/hooks/useOnline';

import { ChangeDetails, changeBalance } from './ChangeDetails';
import { HoldCountdown } from './HoldCountdown';
import { OrderOutcome } from './OrderOutcome';
import { PriceMoved } from './PriceMoved';

const words = strings.checkout;

type Props = { booking: Booking; priceNotice?: ReactNode };

/** A held change beside the booking as it stands. With nothing to pay, it is confirmed here. */
export function ChangeReview({ booking, priceNotice }: Props) {
  const navigation = useNavigation();
  const online = useOnline();
  const progress = useProgress(booking);
  const { pay, isPending, error, priceChange } = usePay(booking);
  const { change } = booking;
  if (progress.stage !== 'payable' || !change)
    return <OrderOutcome booking={booking} progress={progress} />;

  const action = amountDue(booking)
    ? {
        label: words.review.proceed,
        onPress: () => navigation.navigate('Payment', { bookingId: booking.id }),
      }
    : { label: words.change.confirm, onPress: () => pay({}) };
  const footer = (
    <>
      <ErrorNotice error={error} />
      {priceChange && <PriceMoved {...priceChange} />}
      <ActionBar {...changeBalance(booking)} {...action} loading={isPending} disabled={!online} />
    </>
  );

  return (
    <Screen footer={footer}>
      <HoldCountdown order={change} />
      {priceNotice}
      <ChangeDetails booking={booking} change={change} />
    </Screen>
  );
}
