import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { tripNameForm } from '@/domain/trips/tripName';
import { strings } from '@/mobile/constants/strings';
import { changeTrip } from '@/mobile/store/savedTrips';
import { showToast } from '@/mobile/store/toast';
import { Button } from '../../Button';
import { ErrorNotice } from '../../ErrorNotice';
import { FormField } from '../../FormField';

const words = strings.trips.rename;

type Props = {
  tripId: string;
  name: string;
  onType: (name: string) => void;
  onRenamed: () => void;
};

export function RenameTripForm({ tripId, name, onType, onRenamed }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tripNameForm),
    defaultValues: { name },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (changes: { name: string }) => changeTrip(tripId, changes),
    onSuccess() {
      showToast(words.done);
      onRenamed();
    },
  });
  const save = handleSubmit((changes) => mutate(changes));

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={words.field}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChange={({ nativeEvent }) => onType(nativeEvent.text)}
        onSubmitEditing={() => save()}
      />
      <ErrorNotice error={error} />
      <Button label={strings.common.save} loading={isPending} onPress={save} />
    </>
  );
}
