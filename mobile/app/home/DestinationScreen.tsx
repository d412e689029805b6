import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { dealsFor } from '@/domain/deals/showcase';
import { cityOf, placeById } from '@/domain/places/search';
import { Card } from '@/mobile/components/Card';
import { EmptyState } from '@/mobile/components/EmptyState';
import { Picture } from '@/mobile/components/excursions/Picture';
import { DealCarousel } from '@/mobile/components/home/DealCarousel';
import { WaysToGo } from '@/mobile/components/home/WaysToGo';
import { Column } from '@/mobile/components/Layout';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { Text } from '@/mobile/components/Text';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useFrontPage } from '@/mobile/hooks/excursions/useFrontPage';
import { useDeals } from '@/mobile/hooks/home/useDeals';
import type { DestinationParams } from './routes';

const words = strings.home.destination;

export function DestinationScreen({ route }: StaticScreenProps<DestinationParams>) {
  const navigation = useNavigation();
  const destinations = useFrontPage().data?.destinations ?? [];
  const running = useDeals().data ?? [];
  const place = placeById(route.params.placeId);

  if (!place) {
    const search = () => navigation.dispatch(StackActions.replace('DestinationSearch'));
    return (
      <Screen>
        <EmptyState
          icon="search"
          title={words.unknown}
          message={words.unknownHint}
          action={{ label: strings.places.search.newSearch, onPress: search }}
        />
      </Screen>
    );
  }

  const pictured = destinations.find(({ id }) => id === place.cityId || id === place.regionId);
  const deals = dealsFor(cityOf(place), running);

  return (
    <Screen>
      <Card flush>
        <Picture uri={pictured?.image ?? null} style={styles.picture} />
        <Column gap={0} style={styles.name}>
          <Text variant="display" role="heading">
            {place.name}
          </Text>
          <Text tone="second">{place.area}</Text>
        </Column>
      </Card>
      <Section title={words.plan}>
        <WaysToGo place={place} />
      </Section>
      {deals.length > 0 && (
        <Section title={words.deals(place.city)}>
          <DealCarousel plain deals={deals} />
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: 168 },
  name: { padding: space.card },
});
