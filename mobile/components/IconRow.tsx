import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type IconRowProps = Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled'
> & {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be tapped. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function IconRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: IconRowProps) {
  const chevron = onPress && <Icon name="chevron-forward" tone="quiet" size={16} />;
  const content = (
    <>
      {icon ? <IconBadge icon={icon} tone={tone} /> : leading}
      <Column gap={1} grow>
        <Text variant="strong" tone={tone === 'bad' ? 'bad' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="second">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} onPress={onPress} style={[styles.row, props.disabled && styles.disabled]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.5 },
});
