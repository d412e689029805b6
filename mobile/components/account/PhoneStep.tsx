import { strings } from '@/mobile/constants/strings';
import type { usePhoneStep } from '@/mobile/hooks/account/usePhoneStep';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { FormField } from '../FormField';
import { Screen } from '../Screen';
import { StepHeading } from './StepHeading';

export function PhoneStep({
  control,
  submit,
  sending,
  error,
  skipToCode,
}: ReturnType<typeof usePhoneStep>) {
  const words = strings.account.signIn;
  return (
    <Screen footer={<Button label={words.sendCode} loading={sending} onPress={submit} />}>
      <StepHeading title={words.phoneTitle} message={words.phoneMessage} />
      <FormField
        control={control}
        name="phone"
        label={words.phone}
        hint={words.phoneHint}
        icon="call-outline"
        mono
        autoFocus
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      {skipToCode && <Button variant="secondary" label={words.haveCode} onPress={skipToCode} />}
    </Screen>
  );
}
