import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { tinted, type Accent } from '@/mobile/constants/palettes';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { themedStyles, usePalette } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox (or a radio, by `role`). Left out, it is a button. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  tone?: Accent;
  disabled?: boolean;
  'aria-label'?: string;
};

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  tone,
  ...props
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const accent = selected === undefined ? tone : selected ? (tone ?? 'action') : undefined;
  const mark = selected && role !== 'button' ? 'checkmark' : icon;
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.target, props.disabled && styles.disabled]}
    >
      <Row gap={6} style={[styles.chip, accent && tinted(palette[accent])]}>
        {mark && <Icon name={mark} tone={accent} size={15} />}
        <Text variant="smallStrong" tone={accent} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Chips on one line that scrolls to the screen's edges, or on several with `wrap`. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }) {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.screen },
  line: { gap: space.sm, paddingHorizontal: space.screen },
}));
