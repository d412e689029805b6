import { useNavigation } from '@react-navigation/native';

import { useRequireSignIn } from '@/mobile/hooks/useRequireSignIn';
import { choose, type CheckoutRequest } from '@/mobile/store/checkout';

/** Signs a guest in and opens Review, which holds the selection as a new booking or a change. */
export function useStartCheckout() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  return async function start(request: CheckoutRequest): Promise<void> {
    const isSecondTap = !navigation.isFocused();
    if (isSecondTap || !(await requireSignIn())) return;
    choose(request);
    navigation.navigate('Review');
  };
}
