import type { User } from '@/domain/account';
import { formatPhone } from '@/domain/phone';
import { strings } from '@/mobile/constants/strings';
import { useDetailsForm } from '@/mobile/hooks/account/useDetailsForm';
import { ActionBar } from '../ActionBar';
import { FormField } from '../FormField';
import { IconRow } from '../IconRow';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';

export function DetailsForm({ user }: { user: User }) {
  const words = strings.account.details;
  const { control, setFocus, save, saving, error } = useDetailsForm(user);
  return (
    <Screen
      footer={
        <ActionBar label={strings.common.save} loading={saving} error={error} onPress={save} />
      }
    >
      <RowGroup>
        <IconRow icon="call" title={formatPhone(user.phone)} detail={words.phoneNote} />
      </RowGroup>
      <FormField
        control={control}
        name="name"
        label={words.name}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        label={words.email}
        hint={words.emailHint}
        optional
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
    </Screen>
  );
}
