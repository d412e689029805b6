import { useState } from 'react';
import type { PlainDate } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import { usePhone } from '@/mobile/hooks/usePhone';
import { IconButton } from './IconButton';

type Props = { title: string; value?: PlainDate; onPick: (date: PlainDate) => void };

/** Opens the phone's own date picker. */
export function DatePickerButton({ onPick, ...picker }: Props) {
  const { DatePicker } = usePhone();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={strings.common.chooseDate}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          {...picker}
          onClose={(picked) => {
            setOpen(false);
            if (picked) onPick(picked);
          }}
        />
      )}
    </>
  );
}
