import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { contactSchema, type User } from '@/domain/account';
import { strings } from '@/mobile/constants/strings';
import { showToast } from '@/mobile/store/toast';
import { useDiscardGuard } from '../useDiscardGuard';
import { useUpdateUser } from './useUser';

export function useDetailsForm({ name, email }: User) {
  const navigation = useNavigation();
  const update = useUpdateUser();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { name, email: email ?? '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function leave() {
    showToast(strings.account.details.saved);
    allowLeaving();
    navigation.goBack();
  }

  const save = handleSubmit((contact) => update.mutate(contact, { onSuccess: leave }));
  return {
    control,
    setFocus,
    save: () => void save(),
    saving: update.isPending,
    error: update.error,
  };
}
