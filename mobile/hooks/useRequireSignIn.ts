import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isSignedIn, useAccountStore } from '@/mobile/store/account';
import { awaitSignIn } from '@/mobile/store/signIn';

/**
 * Opens sign-in above the current screen, which keeps its selection or form, and resolves to
 * whether the traveler is signed in afterwards.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  return useCallback(
    async (likelyPhone?: string): Promise<boolean> => {
      if (isSignedIn(useAccountStore.getState())) return true;
      navigation.navigate('SignIn');
      return awaitSignIn(likelyPhone);
    },
    [navigation],
  );
}
