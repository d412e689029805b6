import { formatDay } from '@/domain/timeWords';
import { useState } from 'react';
import { strings } from '@/mobile/constants/strings';
import type { CalendarChoice } from './calendar/calendarContext';
import type { FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

type Props = FieldProps &
  Pick<CalendarChoice, 'min' | 'max' | 'dayInfo'> & {
    value?: string;
    placeholder?: string;
    /** Marks a stay or a round trip, of which this field is one end. */
    range?: { start?: string; end?: string };
    onChange: (date: string) => void;
  };

export function DateField({
  value,
  placeholder = strings.common.chooseDate,
  range,
  min,
  max,
  dayInfo,
  onChange,
  ...field
}: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        value={value && formatDay(value)}
        placeholder={placeholder}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <MonthCalendar
          selected={range?.start || value || undefined}
          rangeEnd={range?.end}
          min={min}
          max={max}
          dayInfo={dayInfo}
          onSelect={(date) => {
            setOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}
