import type { Offer } from '@/domain/booking/offer';
import { ageBand, type TravelerSlot } from '@/domain/booking/slots';
import { fullName } from '@/domain/names';
import { Button } from '@/mobile/components/Button';
import { Card } from '@/mobile/components/Card';
import { Column, Row } from '@/mobile/components/Layout';
import { Notice } from '@/mobile/components/Notice';
import { Tag } from '@/mobile/components/Tag';
import { Text } from '@/mobile/components/Text';
import { PassportFields, TravelerFields } from '@/mobile/components/travelers/TravelerFields';
import { strings } from '@/mobile/constants/strings';
import { useTravelerSlot } from '@/mobile/hooks/checkout/useTravelerSlot';
import { describeTraveler } from '@/mobile/utils/travelerWords';
import { dotted } from '@/mobile/utils/tripWords';

import { CheckboxLine } from './CheckboxLine';
import { SavedTravelerChips } from './SavedTravelerChips';

const words = strings.travelers.atReview;

type Props = { offer: Offer; slot: TravelerSlot; index: number };

export function TravelerCard({ offer, slot, index }: Props) {
  const traveler = useTravelerSlot(offer, slot, index);
  const { entry, profile } = traveler;
  const title = words.numbered(index + 1);
  const prefix = `travelers.${index}.`;

  return (
    <Card role="group" aria-label={title}>
      <Row spread wrap>
        <Text variant="heading">{title}</Text>
        <Tag label={dotted(slot.label, ageBand(slot))} />
      </Row>
      {traveler.isOpen ? (
        <>
          <SavedTravelerChips
            profiles={traveler.candidates}
            chosen={profile}
            onChoose={traveler.choose}
          />
          <TravelerFields prefix={prefix} />
          {traveler.withPassport && <PassportFields prefix={prefix} />}
        </>
      ) : (
        <Row>
          <Column gap={0} grow>
            <Text variant="strong">{fullName(entry)}</Text>
            <Text variant="small" tone="second">
              {describeTraveler(entry)}
            </Text>
          </Column>
          <Button
            variant="text"
            compact
            label={words.change}
            aria-label={words.changeNamed(fullName(entry))}
            onPress={traveler.open}
          />
        </Row>
      )}
      {traveler.isPassportShort && <Notice tone="warning" message={words.passportSoon} />}
      {!traveler.isAsSaved && (
        <CheckboxLine
          label={profile ? words.saveChanges(profile.firstName) : words.saveNew}
          checked={entry.save}
          onChange={traveler.setSave}
        />
      )}
    </Card>
  );
}
