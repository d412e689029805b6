import { useController, useFormContext } from 'react-hook-form';

import { GENDERS } from '@/domain/travelers';
import { Field } from '@/mobile/components/Field';
import { FormField } from '@/mobile/components/FormField';
import { Column, Row } from '@/mobile/components/Layout';
import { Segments } from '@/mobile/components/Segments';
import { Text } from '@/mobile/components/Text';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';

import { NationalityField } from './NationalityField';
import { RevealOnError } from './RevealOnError';
import { TypedDateField } from './TypedDateField';

const words = strings.travelers.fields;
const GENDER_OPTIONS = GENDERS.map((value) => ({ value, label: words.genders[value] }));
const NAME_INPUT = { grow: true, autoCapitalize: 'words', autoCorrect: false } as const;

/** Where the traveler sits in the surrounding form, such as `travelers.0.`. */
type Props = { prefix?: string };

function GenderField({ name }: { name: string }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return (
    <RevealOnError ref={ref}>
      <Field label={words.gender} error={fieldState.error?.message}>
        <Segments label={words.gender} options={GENDER_OPTIONS} value={value} onChange={onChange} />
      </Field>
    </RevealOnError>
  );
}

export function TravelerFields({ prefix = '' }: Props) {
  const { control } = useFormContext();
  return (
    <Column gap={space.md}>
      <Column gap={6}>
        <Row align="flex-start">
          <FormField
            {...NAME_INPUT}
            control={control}
            name={`${prefix}firstName`}
            label={words.firstName}
            autoComplete="given-name"
          />
          <FormField
            {...NAME_INPUT}
            control={control}
            name={`${prefix}lastName`}
            label={words.lastName}
            autoComplete="family-name"
          />
        </Row>
        <Text variant="small" tone="quiet">
          {words.nameHint}
        </Text>
      </Column>
      <TypedDateField name={`${prefix}dob`} label={words.dob} />
      <NationalityField name={`${prefix}nationality`} />
      <GenderField name={`${prefix}gender`} />
    </Column>
  );
}

export function PassportFields({ prefix = '' }: Props) {
  const { control } = useFormContext();
  return (
    <Column gap={space.md}>
      <FormField
        mono
        control={control}
        name={`${prefix}passportNo`}
        label={words.passportNo}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TypedDateField name={`${prefix}passportExpiry`} label={words.passportExpiry} />
    </Column>
  );
}
