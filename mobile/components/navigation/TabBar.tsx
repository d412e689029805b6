import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { useKeyboardOpen } from '@/mobile/hooks/useKeyboardOpen';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = BottomTabBarProps & {
  icons: Record<string, 'home' | 'sunny' | 'briefcase' | 'person-circle'>;
};

export function TabBar({ state, descriptors, navigation, insets, icons }: Props) {
  const styles = useStyles();
  if (useKeyboardOpen()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const active = index === state.index;
        const tone = active ? 'action' : 'quiet';
        const icon = icons[name];
        const open = () => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!active) navigation.navigate(name, params);
        };
        return (
          <Touchable key={key} role="tab" aria-selected={active} onPress={open} style={styles.tab}>
            {icon && <Icon name={active ? icon : `${icon}-outline`} tone={tone} size={22} />}
            <Text variant="smallStrong" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {descriptors[key]?.options.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
