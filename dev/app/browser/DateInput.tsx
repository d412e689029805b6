import { useRef } from 'react';
import { Portal } from 'react-native-paper';
import { Button } from '@/mobile/components/Button';
import { SheetFrame } from '@/mobile/components/SheetFrame';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { usePalette, useScheme } from '@/mobile/hooks/useTheme';
import type { DatePickerProps } from '@/mobile/services/phone/types';

export function DateInput({ title, value, min, max, onClose }: DatePickerProps) {
  const palette = usePalette();
  const colorScheme = useScheme();
  const input = useRef<HTMLInputElement>(null);

  function finish() {
    if (input.current?.reportValidity()) onClose(input.current.value);
  }

  return (
    <Portal>
      <SheetFrame
        visible
        title={title}
        onClose={() => onClose()}
        footer={<Button label={strings.common.done} onPress={finish} />}
      >
        <input
          ref={input}
          type="date"
          data-testid="date-input"
          aria-label={title}
          required
          defaultValue={value}
          min={min}
          max={max}
          onKeyDown={({ key }) => key === 'Enter' && finish()}
          style={{
            colorScheme,
            font: '17px system-ui',
            padding: space.card,
            color: palette.text,
            background: palette.card,
            border: `1px solid ${palette.outline}`,
            borderRadius: radius.input,
          }}
        />
      </SheetFrame>
    </Portal>
  );
}
