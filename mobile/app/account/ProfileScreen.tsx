import { Screen } from '@/mobile/components/Screen';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';

export function ProfileScreen() {
  return (
    <Screen>
      <Text variant="display" role="heading">
        {strings.common.tabs.profile}
      </Text>
    </Screen>
  );
}
