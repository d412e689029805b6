import { StyleSheet } from 'react-native';
import { tinted, type Tone } from '@/mobile/constants/palettes';
import { radius, space } from '@/mobile/constants/scales';
import { usePalette } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = 'second', icon }: Props) {
  return (
    <Row gap={space.xs} style={[styles.tag, tinted(usePalette()[tone])]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.tag,
    paddingHorizontal: 7,
    paddingVertical: 3,
  },
  label: { flexShrink: 1, letterSpacing: 0.5 },
});
