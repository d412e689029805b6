import { formatDate } from '@/domain/timeWords';
import { useState } from 'react';
import { strings } from '@/mobile/constants/strings';
import { usePhone } from '@/mobile/hooks/usePhone';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type Props = FieldProps & {
  value?: string;
  /** Where the picker opens while there is no value. */
  startAt?: string;
  min?: string;
  max?: string;
  onChange: (date: string) => void;
};

/** A date years away, such as a birth date or a passport's expiry, in the phone's own picker. */
export function DistantDateField({ value, startAt, min, max, onChange, ...field }: Props) {
  const { DatePicker } = usePhone();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        value={value && formatDate(value, 'd MMM yyyy')}
        placeholder={strings.common.chooseDate}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          title={field.label}
          value={value || startAt}
          min={min}
          max={max}
          onClose={(picked) => {
            setOpen(false);
            if (picked) onChange(picked);
          }}
        />
      )}
    </>
  );
}
