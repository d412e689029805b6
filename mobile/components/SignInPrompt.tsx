import { strings } from '@/mobile/constants/strings';
import { useRequireSignIn } from '@/mobile/hooks/useRequireSignIn';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

type Props = { icon: IconName; title: string; message?: string };

/** What a guest sees on a screen that needs an account. */
export function SignInPrompt(props: Props) {
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState
      {...props}
      action={{ label: strings.common.signIn, onPress: () => requireSignIn() }}
    />
  );
}
