import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MODES, type Mode } from '@/domain/booking/offer';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useOpenSearch } from '@/mobile/hooks/home/useOpenSearch';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Row } from '../Layout';
import { Text } from '../Text';
import { MODE_ICONS } from '../trips/modeIcons';

const ICONS = { ...MODE_ICONS, package: 'sunny' } as const;

export function ModeTabs() {
  const navigation = useNavigation();
  const openSearch = useOpenSearch();
  const open = (mode: Mode) =>
    mode === 'package' ? navigation.navigate('Tabs', { screen: 'Holidays' }) : openSearch(mode);

  return (
    <Row align="stretch">
      {MODES.map((mode) => (
        <Card key={mode} onPress={() => open(mode)} style={styles.tab}>
          <IconBadge icon={ICONS[mode]} size={42} />
          <Text variant="smallStrong" center numberOfLines={1} adjustsFontSizeToFit>
            {strings.home.modes[mode]}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingVertical: space.md },
});
