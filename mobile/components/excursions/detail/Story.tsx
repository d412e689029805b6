import type { Package } from '@/domain/excursions/schema';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../../Card';
import { Column } from '../../Layout';
import { Section } from '../../Section';
import { Text } from '../../Text';
import { Points } from './Points';
import { Route, type Halt } from './Route';

const words = strings.excursions.detail;

type Props = { item: Package; routeTitle: string; halts: Halt[] };

/** What an excursion and a holiday package both tell: highlights, route and what is included. */
export function Story({ item, routeTitle, halts }: Props) {
  const { highlights, description, included, notIncluded } = item;
  return (
    <>
      {highlights.length > 0 && (
        <Section title={words.highlights}>
          <Points lines={highlights} icon="sunny" tone="gold" />
        </Section>
      )}
      <Section title={words.about}>
        <Text>{description}</Text>
      </Section>
      {halts.length > 0 && (
        <Section title={routeTitle}>
          <Route halts={halts} />
        </Section>
      )}
      {included.length + notIncluded.length > 0 && (
        <Section title={words.included}>
          <Card>
            <Column gap={space.screen}>
              <Points lines={included} icon="checkmark" tone="good" />
              <Points title={words.notIncluded} lines={notIncluded} icon="close" tone="bad" />
            </Column>
          </Card>
        </Section>
      )}
    </>
  );
}
