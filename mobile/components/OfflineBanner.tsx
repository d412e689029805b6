import { useIsFocused } from '@react-navigation/native';
import { tinted } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useOnline } from '@/mobile/hooks/useOnline';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const online = useOnline();
  const focused = useIsFocused();
  if (online || !focused) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="warning" size={16} />
      <Text variant="smallStrong" tone="warning" grow>
        {strings.common.offline.banner}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    ...tinted(palette.warning),
    borderBottomWidth: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.screen,
  },
}));
