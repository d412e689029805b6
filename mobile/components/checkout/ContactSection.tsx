import { useFormContext } from 'react-hook-form';

import type { ReviewEntry } from '@/domain/checkout/prefill';
import { Card } from '@/mobile/components/Card';
import { FormField } from '@/mobile/components/FormField';
import { Column } from '@/mobile/components/Layout';
import { Section } from '@/mobile/components/Section';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';

const words = strings.checkout.contact;

export function ContactSection() {
  const { control } = useFormContext<ReviewEntry>();
  return (
    <Section title={words.title}>
      <Card>
        <Column gap={space.md}>
          <FormField
            control={control}
            name="contact.name"
            label={words.name}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
          />
          <FormField
            optional
            control={control}
            name="contact.email"
            label={words.email}
            hint={words.emailHint}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
          />
        </Column>
      </Card>
    </Section>
  );
}
