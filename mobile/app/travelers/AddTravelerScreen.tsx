import { Screen } from '@/mobile/components/Screen';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { TravelerForm } from '@/mobile/components/travelers/TravelerForm';
import { strings } from '@/mobile/constants/strings';
import { useAccount } from '@/mobile/store/account';

export function AddTravelerScreen() {
  if (useAccount()) return <TravelerForm />;
  return (
    <Screen>
      <SignInPrompt icon="people-outline" title={strings.travelers.signIn} />
    </Screen>
  );
}
