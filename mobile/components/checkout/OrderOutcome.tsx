import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/domain/booking/booking';
import { amountDue } from '@/domain/booking/state';
import type { Progress } from '@/domain/checkout/progress';
import { formatRupees } from '@/domain/money';
import { ActionBar } from '@/mobile/components/ActionBar';
import { Card } from '@/mobile/components/Card';
import { Divider } from '@/mobile/components/Divider';
import { Column } from '@/mobile/components/Layout';
import { Screen } from '@/mobile/components/Screen';
import { Spinner } from '@/mobile/components/Spinner';
import { Text } from '@/mobile/components/Text';
import { ValueRow } from '@/mobile/components/ValueRow';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useCheckoutExits } from '@/mobile/hooks/checkout/useCheckoutExits';

import { OrderEnded } from './OrderEnded';
import { OrderLine } from './OrderLine';

const words = strings.checkout.payment;

type Props = { booking: Booking; progress: Progress };

/** An order that is out of the traveler's hands. Once it is booked, Confirmation takes over. */
export function OrderOutcome({ booking, progress }: Props) {
  const { toConfirmation, toTrips } = useCheckoutExits();
  const isDone = useIsFocused() && progress.stage === 'booked';
  useEffect(() => {
    if (isDone) toConfirmation(booking.id);
  }, [isDone, toConfirmation, booking.id]);

  if (progress.stage === 'ended') return <OrderEnded booking={booking} {...progress} />;

  const isPaid = progress.stage === 'confirming' || progress.stage === 'booked';
  const confirming = booking.lastRevision ? words.confirmingChange : words.confirming;
  return (
    <Screen
      footer={<ActionBar variant="secondary" label={strings.checkout.toTrips} onPress={toTrips} />}
    >
      <Column align="center" gap={space.md} aria-live="polite" style={styles.status}>
        <Spinner size="large" />
        <Text variant="title" role="heading" center>
          {isPaid ? confirming : words.checking}
        </Text>
        <Text tone="second" center>
          {isPaid ? words.confirmingDetail : words.withBank}
        </Text>
      </Column>
      {progress.stage !== 'booked' && (
        <Card>
          <OrderLine offer={(booking.change ?? booking).details} />
          <Divider />
          <ValueRow mono label={words.amount} value={formatRupees(amountDue(booking))} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', padding: space.screen },
});
