import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import { formatRupees } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import type { Cancellation } from '@/mobile/hooks/trips/useCancelBooking';
import { formatWhen } from '@/mobile/utils/tripWords';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { ErrorNotice } from '../../ErrorNotice';
import { IconRow } from '../../IconRow';
import { Notice } from '../../Notice';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { ValueRow } from '../../ValueRow';
import { MODE_ICONS } from '../modeIcons';

const words = strings.trips.cancel;

type Props = { booking: Booking; cancellation: Cancellation };

export function CancelSheet({ booking: { mode, details, totalPaise }, cancellation }: Props) {
  const { isOpen, close, confirm, refundPaise, earlierPaise, isPending, error } = cancellation;
  const refund = formatRupees(refundPaise);
  return (
    <Sheet
      visible={isOpen}
      title={words.title}
      onClose={close}
      footer={
        <>
          <Button
            variant="danger"
            label={refundPaise ? words.confirm(refund) : words.confirmNoRefund}
            loading={isPending}
            onPress={confirm}
          />
          <Button variant="text" label={words.keep} disabled={isPending} onPress={close} />
        </>
      }
    >
      {earlierPaise !== undefined && (
        <Notice tone="warning" message={words.changed(formatRupees(earlierPaise), refund)} />
      )}
      <ErrorNotice error={error} />
      <Card flush>
        <IconRow
          icon={MODE_ICONS[mode]}
          title={outlineOf(details).title}
          detail={formatWhen(details)}
        />
      </Card>
      <Card>
        <ValueRow mono label={words.total} value={formatRupees(totalPaise)} />
        <ValueRow mono label={words.fee} value={formatRupees(refundPaise - totalPaise)} />
        <Divider />
        <ValueRow total label={words.refund} value={refund} tone={refundPaise ? 'good' : 'bad'} />
      </Card>
      <Text variant="small" tone="second">
        {refundPaise ? `${words.refundTo} ${words.everyone}` : words.everyone}
      </Text>
    </Sheet>
  );
}
