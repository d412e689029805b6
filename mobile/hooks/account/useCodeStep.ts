import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { contract } from '@/domain/contract';
import { sendCode, signInWithCode } from '@/mobile/services/signIn';
import { setAccount } from '@/mobile/store/account';
import { setSentCode, type SentCode } from '@/mobile/store/signIn';
import { useNow } from '../useNow';
import { useSingleMutation } from '../useSingleMutation';

const codeForm = contract.account.verifyCode.input.pick({ code: true });

export function useCodeStep({ phone, resendAt }: SentCode) {
  const now = useNow();
  const form = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  const verify = useSingleMutation({
    mutationKey: ['verifyCode'],
    mutationFn: (code: string) => signInWithCode(phone, code),
    onSuccess: setAccount,
  });
  const send = useSingleMutation({ mutationKey: ['sendCode'], mutationFn: sendCode });
  const verifying = verify.isPending || verify.isSuccess;

  const submit = form.handleSubmit(({ code }) => {
    if (verifying) return;
    send.reset();
    verify.mutate(code);
  });

  return {
    control: form.control,
    verifying,
    resending: send.isPending,
    error: verify.error ?? send.error,
    secondsToResend: Math.max(0, Math.ceil((resendAt - now) / 1000)),
    submit: () => void submit(),
    /** A complete code, typed or filled in by the phone, is checked without a further tap. */
    enterCode(code: string) {
      form.setValue('code', code);
      form.clearErrors();
      if (codeForm.safeParse({ code }).success) void submit();
    },
    resend() {
      verify.reset();
      form.resetField('code');
      send.mutate(phone, { onSuccess: setSentCode });
    },
    changeNumber: () => setSentCode(null),
  };
}
