import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { contract } from '@/domain/contract';
import { sendCode } from '@/mobile/services/signIn';
import { setSentCode } from '@/mobile/store/signIn';

export function usePhoneStep() {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(contract.account.sendCode.input),
    defaultValues: { phone: '' },
  });
  const send = useMutation({ mutationFn: sendCode });

  const submit = handleSubmit(({ phone }) => {
    if (!send.isPending) send.mutate(phone, { onSuccess: setSentCode });
  });

  return { control, submit: () => void submit(), sending: send.isPending, error: send.error };
}
