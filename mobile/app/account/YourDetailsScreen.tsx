import { DetailsForm } from '@/mobile/components/account/DetailsForm';
import { QueryState } from '@/mobile/components/QueryState';
import { SignInPrompt } from '@/mobile/components/SignInPrompt';
import { strings } from '@/mobile/constants/strings';
import { useUser } from '@/mobile/hooks/account/useUser';
import { useAccount } from '@/mobile/store/account';

export function YourDetailsScreen() {
  const account = useAccount();
  const query = useUser();
  if (!account) return <SignInPrompt icon="person" title={strings.account.signInFirst} />;
  return (
    <QueryState query={query} padded>
      {(user) => <DetailsForm user={user} />}
    </QueryState>
  );
}
