import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { contract } from '@/domain/contract';
import { isRefusal } from '@/domain/refusal';
import { isConnectionError } from '@/mobile/services/errors';
import { sendCode } from '@/mobile/services/signIn';
import { setSentCode, useSignInStore } from '@/mobile/store/signIn';
import { useSingleMutation } from '../useSingleMutation';

export function usePhoneStep() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(contract.account.sendCode.input),
    defaultValues: { phone: useSignInStore.getState().likelyPhone ?? '' },
  });
  const send = useSingleMutation({ mutationKey: ['sendCode'], mutationFn: sendCode });

  const submit = handleSubmit(({ phone }) => send.mutate(phone, { onSuccess: setSentCode }));
  const { error, variables: phone } = send;
  // Either an earlier code is still good, or this one may have gone out unanswered.
  const mayHaveCode = phone && (isRefusal(error, 'rate_limited') || isConnectionError(error));

  return {
    control,
    error,
    submit: () => void submit(),
    sending: send.isPending,
    skipToCode: mayHaveCode ? () => setSentCode({ phone, resendAt: 0 }) : null,
  };
}
