import { useController, useWatch } from 'react-hook-form';
import { formatRupees, parseRupees } from '@/domain/money';
import { plusDays, type PlainDate } from '@/domain/time';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import type { EnquiryControl } from '@/mobile/hooks/enquiries/useEnquiryForm';
import { useToday } from '@/mobile/hooks/search/useToday';
import { DateField } from '../DateField';
import { FormField } from '../FormField';
import { Row } from '../Layout';
import { RowGroup } from '../RowGroup';
import { Stepper } from '../Stepper';

const words = strings.enquiries;
const MAX_TRAVELERS = 50;

/** `nights` is the length of the package asked about, which suggests the end date. */
export function EnquiryFields({ control, nights }: { control: EnquiryControl; nights: number }) {
  const today = useToday();
  const start = useController({ control, name: 'startDate' });
  const { field: end } = useController({ control, name: 'endDate' });
  const { field: travelers } = useController({ control, name: 'travelers' });
  const budget = parseRupees(useWatch({ control, name: 'budgetPaise' }) ?? '');

  function pickStart(date: PlainDate) {
    const suggestedEnd = (from: PlainDate) => (from && nights ? plusDays(from, nights) : '');
    const keepsEnd =
      end.value && end.value >= date && end.value !== suggestedEnd(start.field.value);
    if (!keepsEnd) end.onChange(suggestedEnd(date));
    start.field.onChange(date);
  }

  return (
    <>
      <FormField
        control={control}
        name="destination"
        label={words.destination}
        placeholder={words.destinationExample}
        autoCapitalize="words"
      />
      <Row align="flex-start" gap={space.md}>
        <DateField
          grow
          label={words.startDate}
          placeholder={words.choose}
          value={start.field.value}
          min={today}
          error={start.fieldState.error?.message}
          onChange={pickStart}
        />
        <DateField
          grow
          label={words.endDate}
          placeholder={words.flexible}
          value={end.value ?? undefined}
          min={start.field.value || today}
          onChange={end.onChange}
        />
      </Row>
      <RowGroup>
        <Stepper
          label={words.travelers}
          value={travelers.value}
          min={1}
          max={MAX_TRAVELERS}
          onChange={travelers.onChange}
        />
      </RowGroup>
      <FormField
        optional
        control={control}
        name="budgetPaise"
        label={words.budget}
        placeholder={words.budgetExample}
        hint={budget === null ? words.budgetHint : words.budgetEcho(formatRupees(budget))}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="phone"
        label={words.phone}
        placeholder={words.phoneExample}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormField
        optional
        multiline
        control={control}
        name="notes"
        label={words.notes}
        placeholder={words.notesExample}
      />
    </>
  );
}
