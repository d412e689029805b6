import { StyleSheet, View } from 'react-native';
import { tinted, type Tone } from '@/mobile/constants/palettes';
import { usePalette } from '@/mobile/hooks/useTheme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = 'action', size = 34 }: Props) {
  const color = usePalette()[tone];
  return (
    <View
      style={[
        styles.badge,
        tinted(color),
        { width: size, height: size, borderRadius: size * 0.29 },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
