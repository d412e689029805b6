import { useNavigation } from '@react-navigation/native';
import { policyBefore } from '@/domain/booking/policy';
import { ratingOf } from '@/domain/excursions/ratings';
import type { Excursion } from '@/domain/excursions/schema';
import { realDiscountPct } from '@/domain/pricing';
import { formatDay, formatMinutes } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useQuote, type Leaning } from '@/mobile/hooks/excursions/useQuote';
import { Card } from '../../Card';
import { PolicyTerms } from '../../checkout/PolicyTerms';
import { IconRow } from '../../IconRow';
import { Column, Row } from '../../Layout';
import { RowGroup } from '../../RowGroup';
import { Screen } from '../../Screen';
import { Section } from '../../Section';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { RatingLine } from '../RatingLine';
import { BookBar } from './BookBar';
import { Gallery } from './Gallery';
import { GeneralTerms } from './GeneralTerms';
import { KeyFacts } from './KeyFacts';
import { MeetingPoint } from './MeetingPoint';
import { Points } from './Points';
import { StarBreakdown } from './StarBreakdown';
import { Story } from './Story';

const { detail: words, categories, ratings } = strings.excursions;

export function ExcursionDetail({
  excursion,
  leaning,
}: {
  excursion: Excursion;
  leaning: Leaning;
}) {
  const navigation = useNavigation();
  const { id: packageId, cancellation } = excursion;
  const quote = useQuote(excursion, leaning);
  const picked = quote && quote.start.date === leaning.date ? quote : undefined;
  const discountPct = quote ? realDiscountPct(quote.price) : 0;
  const halts = excursion.stops.map(({ minutes, ...stop }) => ({
    ...stop,
    aside: minutes ? formatMinutes(minutes) : null,
  }));
  const book = () => navigation.navigate('ChooseDeparture', { packageId, ...leaning });

  return (
    <Screen footer={<BookBar packageId={packageId} quote={quote} onBook={book} />}>
      <Gallery item={excursion} />
      <Column gap={6}>
        <Text variant="label">{`${categories[excursion.category]} · ${excursion.destination}`}</Text>
        <Text variant="title" role="heading">
          {excursion.title}
        </Text>
        <Row wrap>
          <RatingLine {...ratingOf(excursion.stars)} />
          {discountPct > 0 && <Tag tone="gold" label={strings.home.price.off(discountPct)} />}
        </Row>
        <Text tone="second">{excursion.summary}</Text>
      </Column>
      <KeyFacts excursion={excursion} freeCancellation={picked?.freeCancellation ?? true} />
      <Story item={excursion} routeTitle={words.stops} halts={halts} />
      <Section title={words.goodToKnow}>
        <Card>
          <Column gap={space.screen}>
            <Points title={words.bring} lines={excursion.whatToBring} icon="bag-handle-outline" />
            <Points
              title={words.notFor}
              lines={excursion.notSuitableFor}
              icon="alert-circle-outline"
              tone="warning"
            />
            <Points
              title={words.accessibility}
              lines={[excursion.accessibility]}
              icon="accessibility-outline"
            />
          </Column>
        </Card>
      </Section>
      <Section title={words.meetingPoint}>
        <MeetingPoint excursion={excursion} />
      </Section>
      {picked ? (
        <Section title={words.cancellationFor(formatDay(picked.start.date), picked.start.time)}>
          <PolicyTerms
            policy={policyBefore(picked.start.at, cancellation)}
            totalPaise={picked.price.totalPaise}
          />
        </Section>
      ) : (
        <Section title={words.cancellation}>
          <GeneralTerms cancellation={cancellation} />
        </Section>
      )}
      <Section title={ratings.title}>
        <StarBreakdown stars={excursion.stars} />
      </Section>
      <Section title={words.operator}>
        <RowGroup>
          <IconRow
            icon="storefront-outline"
            title={excursion.operator.name}
            detail={words.operatorDetail}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
