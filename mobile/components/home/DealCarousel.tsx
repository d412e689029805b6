import { FlatList, StyleSheet } from 'react-native';
import type { Deal } from '@/domain/deals/schema';
import { dateThatEarns } from '@/domain/deals/showcase';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useFrontPage } from '@/mobile/hooks/excursions/useFrontPage';
import { useOpenSearch } from '@/mobile/hooks/home/useOpenSearch';
import { useToday } from '@/mobile/hooks/search/useToday';
import { serverNow } from '@/mobile/services/clock';
import { carryCode } from '@/mobile/store/checkout';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Skeleton } from '../Skeleton';
import { DEAL_WIDTH, DealCard } from './DealCard';

type Props = {
  deals: Deal[];
  /** Leaves out the pictures, where they would all be of one place. */
  plain?: boolean;
};

export function DealCarousel({ deals, plain }: Props) {
  const openSearch = useOpenSearch();
  const today = useToday();
  const destinations = useFrontPage().data?.destinations ?? [];
  const placeOf = (deal: Deal) => (deal.opensTo ?? deal.onlyIn)?.id;
  const pictureOf = (deal: Deal) =>
    destinations.find(({ id }) => id === placeOf(deal))?.image ?? null;

  function open(deal: Deal) {
    carryCode(deal.code);
    const date = dateThatEarns(deal, serverNow()) ?? undefined;
    openSearch(deal.mode, { from: deal.opensFrom?.id, to: placeOf(deal), date, dealId: deal.id });
  }

  return (
    <FlatList
      horizontal
      testID="deals"
      data={deals}
      renderItem={({ item }) => (
        <DealCard
          deal={item}
          today={today}
          picture={plain ? undefined : pictureOf(item)}
          onPress={() => open(item)}
        />
      )}
      initialNumToRender={2}
      snapToInterval={DEAL_WIDTH + space.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.toEdges}
      contentContainerStyle={styles.line}
    />
  );
}

export function DealSkeletons() {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={[styles.toEdges, styles.line, styles.clipped]}
    >
      {[0, 1].map((index) => (
        <Card key={index} style={{ width: DEAL_WIDTH }}>
          <Skeleton height={112} />
          <Skeleton width="55%" height={26} />
          <Skeleton width="85%" />
          <Skeleton width="40%" height={26} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toEdges: { marginHorizontal: -space.screen },
  line: { gap: space.md, paddingHorizontal: space.screen },
  clipped: { overflow: 'hidden' },
});
