import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MONO_FONT } from '@/mobile/constants/scales';
import { usePalette, useScheme } from '@/mobile/hooks/useTheme';
import { useInputStyles } from './Field';
import { Icon, type IconName } from './Icon';

export type InputBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  icon?: IconName;
  mono?: boolean;
  invalid?: boolean;
  trailing?: ReactNode;
};

export function InputBox({
  icon,
  mono,
  invalid,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps) {
  const shared = useInputStyles();
  const palette = usePalette();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        shared.box,
        focused && shared.focused,
        invalid && shared.invalid,
        !!trailing && styles.withTrailing,
      ]}
    >
      {icon && <Icon name={icon} size={18} />}
      <TextInput
        placeholderTextColor={palette.quiet}
        cursorColor={palette.action}
        keyboardAppearance={scheme}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[shared.input, mono && styles.mono, input.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  withTrailing: { paddingRight: 2 },
  mono: { fontFamily: MONO_FONT, fontWeight: '600' },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
