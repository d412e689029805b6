import type { looseEnds } from '@/domain/looseEnds';
import { formatRupees } from '@/domain/money';
import { MINUTE } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import { useNow } from '@/mobile/hooks/useNow';
import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { BookingRow } from '../trips/BookingRow';

export function DeletionWarnings({ openBookings, refundsDuePaise }: ReturnType<typeof looseEnds>) {
  const words = strings.account.deletion;
  const now = useNow(MINUTE);
  return (
    <>
      {openBookings.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={words.openBookings(openBookings.length)}
            message={words.openBookingsMessage}
          />
          <RowGroup>
            {openBookings.map((booking) => (
              <BookingRow key={booking.id} booking={booking} now={now} />
            ))}
          </RowGroup>
        </>
      )}
      {refundsDuePaise > 0 && (
        <Notice
          tone="warning"
          title={words.refunds(formatRupees(refundsDuePaise))}
          message={words.refundsMessage}
        />
      )}
    </>
  );
}
