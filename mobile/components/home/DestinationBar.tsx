import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useOnline } from '@/mobile/hooks/useOnline';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Opens the destination search, whose place data is loaded only then. */
export function DestinationBar({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const online = useOnline();
  return (
    <Touchable
      disabled={!online}
      onPress={onPress}
      style={[styles.bar, !online && styles.disabled]}
    >
      <Icon name="search" tone={online ? 'action' : 'quiet'} size={22} />
      <Text tone={online ? 'second' : 'quiet'} grow>
        {strings.home.searchBar}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.screen,
    borderWidth: 2,
    borderColor: palette.action,
    borderRadius: radius.group,
    backgroundColor: palette.card,
  },
  disabled: { borderColor: palette.border, backgroundColor: palette.inset },
}));
