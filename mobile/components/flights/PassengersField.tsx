import { useState } from 'react';
import { CABINS, type Cabin, type Passengers } from '@/domain/flights/offer';
import { headCount, passengerLimits } from '@/domain/flights/passengers';
import { MAX_PASSENGERS } from '@/domain/flights/query';
import { strings } from '@/mobile/constants/strings';
import { Button } from '../Button';
import { Chip, ChipRow } from '../Chip';
import { PickerField } from '../PickerField';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

const words = strings.flights;
const AGES = ['adults', 'children', 'infants'] as const;

type Party = Passengers & { cabin: Cabin };
type Props = { party: Party; error?: string; onChange: (party: Partial<Party>) => void };

export const describeParty = (party: Party) =>
  `${words.passengers(headCount(party))} · ${words.cabins[party.cabin]}`;

export function PassengersField({ party, error, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const limits = passengerLimits(party);

  return (
    <>
      <PickerField
        label={words.party}
        icon="people-outline"
        value={describeParty(party)}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={words.party}
        onClose={close}
        footer={<Button label={strings.common.done} onPress={close} />}
      >
        <RowGroup>
          {AGES.map((age) => (
            <Stepper
              key={age}
              {...words.ages[age]}
              {...limits[age]}
              value={party[age]}
              onChange={(count) => onChange({ [age]: count })}
            />
          ))}
        </RowGroup>
        <Text variant="small" tone="second">
          {words.partyLimit(MAX_PASSENGERS)}
        </Text>
        <Section title={words.cabin}>
          <ChipRow wrap>
            {CABINS.map((cabin) => (
              <Chip
                key={cabin}
                role="radio"
                label={words.cabins[cabin]}
                selected={cabin === party.cabin}
                onPress={() => onChange({ cabin })}
              />
            ))}
          </ChipRow>
        </Section>
      </Sheet>
    </>
  );
}
