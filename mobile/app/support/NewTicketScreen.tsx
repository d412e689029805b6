import type { StaticScreenProps } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { TICKET_CATEGORIES } from '@/domain/support';
import { ActionBar } from '@/mobile/components/ActionBar';
import { Chip, ChipRow } from '@/mobile/components/Chip';
import { Field } from '@/mobile/components/Field';
import { FormField } from '@/mobile/components/FormField';
import { Screen } from '@/mobile/components/Screen';
import { BookingPicker } from '@/mobile/components/support/BookingPicker';
import { CATEGORY_ICONS } from '@/mobile/components/support/categoryIcons';
import { strings } from '@/mobile/constants/strings';
import { useTicketForm } from '@/mobile/hooks/support/useTicketForm';
import type { NewTicketParams } from './routes';

export function NewTicketScreen({ route }: StaticScreenProps<NewTicketParams>) {
  const { form: words, categories, prompts } = strings.support;
  const { control, category, send, isSending, error } = useTicketForm(route.params);

  return (
    <Screen
      footer={<ActionBar label={words.send} loading={isSending} error={error} onPress={send} />}
    >
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <Field label={words.category} error={fieldState.error?.message}>
            <ChipRow wrap>
              {TICKET_CATEGORIES.map((each) => (
                <Chip
                  key={each}
                  role="radio"
                  icon={CATEGORY_ICONS[each]}
                  label={categories[each]}
                  selected={each === field.value}
                  onPress={() => field.onChange(each)}
                />
              ))}
            </ChipRow>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="bookingId"
        render={({ field }) => (
          <BookingPicker bookingId={field.value ?? null} onChange={field.onChange} />
        )}
      />
      <FormField
        control={control}
        name="message"
        label={words.message}
        placeholder={prompts[category ?? 'other']}
        hint={words.messageHint}
        multiline
      />
    </Screen>
  );
}
