import { setStringAsync } from 'expo-clipboard';
import { radius, space, type TextVariant } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { showError, showToast } from '@/mobile/store/toast';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const words = strings.trips;

export const copyAndTell = (label: string, value: string) =>
  setStringAsync(value).then(() => showToast(words.copied(label)), showError);

type Props = { label: string; value: string; variant?: TextVariant; lines?: number };

/** A value that a tap copies. */
export function CopyField({ label, value, variant = 'figure', lines }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={words.copy(label, value)}
      onPress={() => copyAndTell(label, value)}
      style={styles.field}
    >
      <Column gap={0} style={styles.words}>
        <Text variant="label" tone="second">
          {label}
        </Text>
        <Text variant={variant} numberOfLines={lines}>
          {value}
        </Text>
      </Column>
      <Icon name="copy-outline" tone="action" size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  words: { flexShrink: 1 },
}));
