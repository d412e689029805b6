import { useController } from 'react-hook-form';

import type { ReviewEntry } from '@/domain/checkout/prefill';
import type { ExcursionOffer } from '@/domain/excursions/offer';
import { Card } from '@/mobile/components/Card';
import { Chip, ChipRow } from '@/mobile/components/Chip';
import { InputBox } from '@/mobile/components/InputBox';
import { Column, Row } from '@/mobile/components/Layout';
import { Section } from '@/mobile/components/Section';
import { Text } from '@/mobile/components/Text';
import { RevealOnError } from '@/mobile/components/travelers/RevealOnError';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';

type Question = ExcursionOffer['questions'][number];

// A question is a sentence, which would be hard to read in a field's small capitals.
function Answer({ question: { id, label, required, choices } }: { question: Question }) {
  const {
    field: { ref, value = '', onChange },
    fieldState: { error },
  } = useController<ReviewEntry, `answers.${string}`>({ name: `answers.${id}`, defaultValue: '' });
  return (
    <Column
      gap={6}
      role="group"
      aria-label={label}
      testID={required ? 'required-question' : undefined}
    >
      <Row align="baseline">
        <Text variant="strong" grow>
          {label}
        </Text>
        {!required && <Text variant="label">{strings.common.optional}</Text>}
      </Row>
      {choices.length ? (
        <RevealOnError ref={ref}>
          <ChipRow wrap>
            {choices.map((choice) => (
              <Chip
                key={choice}
                role="radio"
                label={choice}
                selected={choice === value}
                onPress={() => onChange(choice === value && !required ? '' : choice)}
              />
            ))}
          </ChipRow>
        </RevealOnError>
      ) : (
        <InputBox
          ref={ref}
          aria-label={label}
          invalid={!!error}
          value={value}
          onChangeText={onChange}
        />
      )}
      {error && (
        <Text role="alert" variant="small" tone="bad">
          {error.message}
        </Text>
      )}
    </Column>
  );
}

export function QuestionsSection({ offer }: { offer: ExcursionOffer }) {
  if (!offer.questions.length) return null;
  return (
    <Section title={strings.checkout.questions(offer.operator.name)}>
      <Card>
        <Column gap={space.screen}>
          {offer.questions.map((question) => (
            <Answer key={question.id} question={question} />
          ))}
        </Column>
      </Card>
    </Section>
  );
}
