import { useState } from 'react';
import { FlatList } from 'react-native';
import type { Booking } from '@/domain/booking/booking';
import { outlineOf } from '@/domain/booking/offer';
import { formatRupees } from '@/domain/money';
import { formatDate } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import { useSavedBookings } from '@/mobile/hooks/trips/useSavedBookings';
import { dotted } from '@/mobile/utils/tripWords';
import { ChoiceRow } from '../ChoiceRow';
import { Divider } from '../Divider';
import { PickerField } from '../PickerField';
import { Sheet } from '../Sheet';

function describe({ details, totalPaise, pnr }: Booking) {
  const { title, start } = outlineOf(details);
  return { title, detail: dotted(formatDate(start), formatRupees(totalPaise), pnr) };
}

type Props = { bookingId: string | null; onChange: (bookingId: string | null) => void };

export function BookingPicker({ bookingId, onChange }: Props) {
  const words = strings.support.form;
  const [open, setOpen] = useState(false);
  // A hold that was never paid for is nothing to ask about, but one whose payment failed may be.
  const bookings = useSavedBookings()
    .filter(({ id, pnr, payments }) => id === bookingId || pnr || payments.length)
    .sort((a, b) => b.createdAt - a.createdAt);
  if (!bookings.length && !bookingId) return null;

  const chosen = bookings.filter(({ id }) => id === bookingId).map(describe)[0];
  const choice = (id: string | null) => ({
    selected: id === bookingId,
    onPress() {
      setOpen(false);
      onChange(id);
    },
  });

  return (
    <>
      <PickerField
        optional
        label={words.booking}
        value={bookingId ? (chosen?.title ?? words.linkedBooking) : undefined}
        detail={chosen?.detail}
        placeholder={words.noBooking}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} scroll={false} title={words.booking} onClose={() => setOpen(false)}>
        <FlatList
          data={[null, ...bookings]}
          keyExtractor={(booking) => booking?.id ?? 'none'}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) =>
            item ? (
              <ChoiceRow {...describe(item)} {...choice(item.id)} />
            ) : (
              <ChoiceRow title={words.noBooking} {...choice(null)} />
            )
          }
        />
      </Sheet>
    </>
  );
}
