import { strings } from '@/mobile/constants/strings';
import { signOut } from '@/mobile/store/account';
import { askToConfirm } from '@/mobile/store/question';
import { showError } from '@/mobile/store/toast';
import { IconRow } from '../IconRow';

const { action, title, message } = strings.account.signOut;

async function askToSignOut() {
  if (await askToConfirm({ title, message, confirmLabel: action }))
    await signOut().catch(showError);
}

export function SignOutRow() {
  return (
    <IconRow icon="log-out" tone="second" title={action} trailing={null} onPress={askToSignOut} />
  );
}
