import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { CodeStep } from '@/mobile/components/account/CodeStep';
import { PhoneStep } from '@/mobile/components/account/PhoneStep';
import { usePhoneStep } from '@/mobile/hooks/account/usePhoneStep';
import { isSignedIn, useAccountStore } from '@/mobile/store/account';
import { endSignIn, useSignInStore } from '@/mobile/store/signIn';

export function SignInScreen() {
  const navigation = useNavigation();
  const signedIn = useAccountStore(isSignedIn);
  const sent = useSignInStore((state) => state.sent);
  // Held here, so that the number is still there after "Change number".
  const phoneStep = usePhoneStep();

  useEffect(() => {
    if (signedIn) navigation.goBack();
  }, [signedIn, navigation]);
  useEffect(() => endSignIn, []);

  return sent ? <CodeStep sent={sent} /> : <PhoneStep {...phoneStep} />;
}
