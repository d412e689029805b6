import { StyleSheet } from 'react-native';

import type { Booking } from '@/domain/booking/booking';
import { settlementOf } from '@/domain/checkout/progress';
import { formatRupees } from '@/domain/money';
import { Button } from '@/mobile/components/Button';
import { Card } from '@/mobile/components/Card';
import { IconBadge } from '@/mobile/components/IconBadge';
import { Column, Row } from '@/mobile/components/Layout';
import { Screen } from '@/mobile/components/Screen';
import { Text } from '@/mobile/components/Text';
import { Ticket } from '@/mobile/components/trips/booking/Ticket';
import { ValueRow } from '@/mobile/components/ValueRow';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useUser } from '@/mobile/hooks/account/useUser';
import { useCheckoutExits } from '@/mobile/hooks/checkout/useCheckoutExits';
import { serverNow } from '@/mobile/services/clock';
import { describePaymentMethod } from '@/mobile/utils/tripWords';

const words = strings.checkout.confirmation;

export function Confirmed({ booking }: { booking: Booking }) {
  const { toBooking, toTrips } = useCheckoutExits();
  const mailedTo = useUser().data?.preferences.mail && booking.contact?.email;
  const { payment, refundPaise } = settlementOf(booking);

  const footer = (
    <Row align="stretch">
      <Button grow variant="secondary" label={strings.checkout.toTrips} onPress={toTrips} />
      <Button grow label={strings.checkout.viewBooking} onPress={() => toBooking(booking.id)} />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <Row gap={space.md} aria-live="polite" style={styles.headline}>
        <IconBadge icon="checkmark" tone="good" size={52} />
        <Column gap={2} grow>
          <Text variant="title" role="heading">
            {booking.revision ? words.changed : words.booked}
          </Text>
          <Text variant="small" tone="second">
            {words.saved}
          </Text>
        </Column>
      </Row>
      <Ticket booking={booking} now={serverNow()} />
      {payment && (
        <Card>
          <ValueRow
            mono
            label={words.paid(describePaymentMethod(payment))}
            value={formatRupees(payment.amountPaise)}
          />
        </Card>
      )}
      {refundPaise > 0 && (
        <Card>
          <ValueRow mono tone="good" label={words.refund} value={formatRupees(refundPaise)} />
        </Card>
      )}
      {mailedTo ? (
        <Text variant="small" tone="second" center>
          {words.mailed(mailedTo)}
        </Text>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ headline: { paddingVertical: space.xs } });
