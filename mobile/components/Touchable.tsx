import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export type TouchableProps = Pick<
  PressableProps,
  'role' | 'testID' | 'accessibilityHint' | Extract<keyof PressableProps, `aria-${string}`>
> & {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Anything that can be tapped. It shows the press, and is a button unless given another role. */
export function Touchable({ role = 'button', onPress, style, children, ...props }: TouchableProps) {
  return (
    <TouchableRipple
      {...props}
      role={role}
      onPress={() => onPress()}
      style={[styles.clipRipple, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ clipRipple: { overflow: 'hidden' } });
