import { useNavigation } from '@react-navigation/native';

import { HeldChoice } from '@/mobile/components/checkout/HeldChoice';
import { EmptyState } from '@/mobile/components/EmptyState';
import { Screen } from '@/mobile/components/Screen';
import { strings } from '@/mobile/constants/strings';
import { useAccount } from '@/mobile/store/account';
import { useCheckoutStore } from '@/mobile/store/checkout';

export function ReviewScreen() {
  const navigation = useNavigation();
  const account = useAccount();
  const choice = useCheckoutStore((state) => state.choice);
  if (account && choice) return <HeldChoice key={choice.requestId} choice={choice} />;

  const toHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  return (
    <Screen>
      <EmptyState
        icon="receipt-outline"
        {...strings.checkout.review.nothing}
        action={{ label: strings.checkout.toHome, onPress: toHome }}
      />
    </Screen>
  );
}
