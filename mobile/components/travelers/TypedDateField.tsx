import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatDate } from '@/domain/timeWords';
import { parseTypedDate, withDateSlashes } from '@/domain/typedDate';
import { DatePickerButton } from '@/mobile/components/DatePickerButton';
import { TextField, type TextFieldProps } from '@/mobile/components/TextField';
import { strings } from '@/mobile/constants/strings';

const words = strings.travelers.fields;

const valueOf = (typed: string) => parseTypedDate(typed) ?? typed;

/** A date years away. It is typed as eight digits, or turned to in the phone's own picker. */
export function TypedDateField({ name, ...props }: TextFieldProps & { name: string }) {
  const {
    field: { ref, value: held, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const value: string = held ?? '';
  const date = parseTypedDate(value);
  const [typed, setTyped] = useState('');
  const isPrefilled = valueOf(typed) !== value;
  const prefilled = date ? formatDate(date, 'dd/MM/yyyy') : value;

  function type(text: string) {
    const slashed = withDateSlashes(text);
    setTyped(slashed);
    onChange(valueOf(slashed));
  }

  return (
    <TextField
      {...props}
      ref={ref}
      mono
      inputMode="numeric"
      maxLength={20}
      placeholder={words.datePattern}
      value={isPrefilled ? prefilled : typed}
      onChangeText={type}
      onBlur={onBlur}
      hint={date ? formatDate(date, 'd MMMM yyyy') : undefined}
      trailing={
        <DatePickerButton title={props.label} value={date ?? undefined} onPick={onChange} />
      }
      error={error && (value && !date ? words.dateUnclear : error.message)}
    />
  );
}
