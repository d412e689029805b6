import { useNavigation } from '@react-navigation/native';
import { DealCarousel, DealSkeletons } from '@/mobile/components/home/DealCarousel';
import { DestinationBar } from '@/mobile/components/home/DestinationBar';
import { Masthead } from '@/mobile/components/home/Masthead';
import { ModeTabs } from '@/mobile/components/home/ModeTabs';
import { PopularDestinations } from '@/mobile/components/home/PopularDestinations';
import { Column } from '@/mobile/components/Layout';
import { RecentChips } from '@/mobile/components/places/RecentChips';
import { QueryState } from '@/mobile/components/QueryState';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { Text } from '@/mobile/components/Text';
import { UpcomingTrips } from '@/mobile/components/trips/UpcomingTrips';
import { strings } from '@/mobile/constants/strings';
import { useFrontPage } from '@/mobile/hooks/excursions/useFrontPage';
import { useDeals } from '@/mobile/hooks/home/useDeals';
import { useRecentPlaces } from '@/mobile/store/recentPlaces';

const words = strings.home;

export function HomeScreen() {
  const navigation = useNavigation();
  const deals = useDeals();
  const frontPage = useFrontPage();
  const recent = useRecentPlaces('any');

  const open = ({ id }: { id: string }) => navigation.navigate('Destination', { placeId: id });
  const refresh = () =>
    Promise.all([deals, frontPage].map(({ refetch }) => refetch({ throwOnError: true })));

  return (
    <Screen onRefresh={refresh}>
      <Column gap={0}>
        <Masthead />
        <DestinationBar onPress={() => navigation.navigate('DestinationSearch')} />
      </Column>
      <ModeTabs />
      {recent.length > 0 && <RecentChips places={recent} onPick={open} />}
      <UpcomingTrips />
      <Section title={words.deals.title}>
        <QueryState
          query={deals}
          skeleton={<DealSkeletons />}
          empty={<Text tone="second">{words.deals.none}</Text>}
        >
          {(running) => <DealCarousel deals={running} />}
        </QueryState>
      </Section>
      <PopularDestinations destinations={frontPage.data?.destinations ?? []} onPick={open} />
    </Screen>
  );
}
