import { Screen } from '@/mobile/components/Screen';
import { Text } from '@/mobile/components/Text';
import { strings } from '@/mobile/constants/strings';

export function HomeScreen() {
  return (
    <Screen>
      <Text variant="display" role="heading">
        {strings.common.tabs.home}
      </Text>
    </Screen>
  );
}
