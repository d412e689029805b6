import { choiceOf, type Choice } from '@/domain/excursions/choice';
import type { Excursion } from '@/domain/excursions/schema';
import { priceAt, smallestParty, type Market } from '@/domain/excursions/starts';
import { formatRupees } from '@/domain/money';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { priceUnit } from '../quoteWords';

const words = strings.excursions.choose;

type Props = {
  excursion: Excursion;
  choice: Choice;
  market: Market;
  onPick: (optionId: string) => void;
};

export function OptionPicker({ excursion, choice, market, onPick }: Props) {
  return (
    <Column role="radiogroup" aria-label={words.option}>
      {excursion.options.map((option) => {
        const chosen = option.id === choice.option.id;
        const { start, nextFree } = chosen
          ? choice
          : choiceOf(excursion, option, { date: choice.date }, market);
        const at = (start ?? nextFree)?.at;
        const price = at && priceAt(excursion, option, smallestParty(option), at, market);
        return (
          <Card
            key={option.id}
            role="radio"
            aria-checked={chosen}
            tone={chosen ? 'action' : undefined}
            onPress={() => onPick(option.id)}
          >
            <Row align="flex-start" gap={space.md}>
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                tone={chosen ? 'action' : 'quiet'}
              />
              <Column gap={space.xs} grow>
                <Text variant="strong">{option.name}</Text>
                <Text variant="small" tone="second">
                  {option.description}
                </Text>
                <Row wrap spread>
                  <Tag label={words.kinds[option.kind]} />
                  {price ? (
                    <Text variant="small" tone="second">
                      <Text variant="figureBody">{formatRupees(price.totalPaise)}</Text>
                      {` ${priceUnit(option)}`}
                    </Text>
                  ) : null}
                </Row>
              </Column>
            </Row>
          </Card>
        );
      })}
    </Column>
  );
}
