import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';
import { radius, space, typeScale } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import type { DatePickerProps } from './types';

// The pickers work on the phone's clock. Noon is on the same date whatever its zone once did.
const atNoon = (date?: string) => (date ? parseISO(`${date}T12:00`) : undefined);
const plainDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

export function DatePicker({ title, value, min, max, onClose }: DatePickerProps) {
  const { dark, colors } = useTheme();
  const [shown, setShown] = useState(() => atNoon(value ?? max ?? min) ?? new Date());
  const wheels = {
    mode: 'date',
    display: 'spinner',
    value: shown,
    minimumDate: atNoon(min ?? '1900-01-01'),
    maximumDate: atNoon(max),
  } as const;
  const cancel = () => onClose();

  // Android's picker is a dialog by itself; the one of iOS is a view that needs one around it.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...wheels}
        onValueChange={(_, date) => onClose(plainDate(date))}
        onDismiss={cancel}
      />
    );
  }
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={cancel}
        style={{
          marginHorizontal: space.sm,
          borderRadius: radius.group,
          backgroundColor: colors.surface,
        }}
      >
        <Dialog.Title style={typeScale.heading}>{title}</Dialog.Title>
        <DateTimePicker
          {...wheels}
          themeVariant={dark ? 'dark' : 'light'}
          style={{ alignSelf: 'center' }}
          onValueChange={(_, date) => setShown(date)}
        />
        <Dialog.Actions>
          <Button onPress={cancel}>{strings.common.cancel}</Button>
          <Button onPress={() => onClose(plainDate(shown))}>{strings.common.done}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
