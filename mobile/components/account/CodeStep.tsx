import { StyleSheet } from 'react-native';
import { formatPhone } from '@/domain/phone';
import { strings } from '@/mobile/constants/strings';
import { useCodeStep } from '@/mobile/hooks/account/useCodeStep';
import type { SentCode } from '@/mobile/store/signIn';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { FormField } from '../FormField';
import { Row } from '../Layout';
import { Screen } from '../Screen';
import { StepHeading } from './StepHeading';

export function CodeStep({ sent }: { sent: SentCode }) {
  const words = strings.account.signIn;
  const step = useCodeStep(sent);
  return (
    <Screen footer={<Button label={words.verify} loading={step.verifying} onPress={step.submit} />}>
      <StepHeading title={words.codeTitle} message={words.codeMessage(formatPhone(sent.phone))} />
      <FormField
        control={step.control}
        name="code"
        label={words.code}
        mono
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        selectTextOnFocus
        onChangeText={step.enterCode}
        onSubmitEditing={step.submit}
        style={styles.code}
      />
      <ErrorNotice error={step.error} />
      <Row spread wrap>
        <Button variant="text" label={words.changeNumber} onPress={step.changeNumber} />
        <Button
          variant="text"
          label={step.secondsToResend ? words.resendIn(step.secondsToResend) : words.resend}
          disabled={step.secondsToResend > 0}
          loading={step.resending}
          onPress={step.resend}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 26, letterSpacing: 10, textAlign: 'center' },
});
