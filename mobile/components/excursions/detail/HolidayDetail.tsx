import { useNavigation } from '@react-navigation/native';
import type { Holiday } from '@/domain/excursions/schema';
import { formatRupees } from '@/domain/money';
import { strings } from '@/mobile/constants/strings';
import { ActionBar } from '../../ActionBar';
import { Column } from '../../Layout';
import { Notice } from '../../Notice';
import { Screen } from '../../Screen';
import { Text } from '../../Text';
import { Trait } from '../Trait';
import { Gallery } from './Gallery';
import { Story } from './Story';

const { packages: words, detail } = strings.excursions;

export function HolidayDetail({ holiday }: { holiday: Holiday }) {
  const navigation = useNavigation();
  const halts = holiday.days.map(({ title, note }, index) => ({
    name: title,
    note,
    aside: words.day(index + 1),
  }));
  const footer = (
    <ActionBar
      totalLabel={words.fromEach}
      total={formatRupees(holiday.fromPricePaise)}
      label={detail.enquire}
      onPress={() => navigation.navigate('Enquiry', { packageId: holiday.id })}
    />
  );
  return (
    <Screen footer={footer}>
      <Gallery item={holiday} />
      <Column gap={6}>
        <Text variant="label">{`${words.regions[holiday.region]} · ${holiday.destination}`}</Text>
        <Text variant="title" role="heading">
          {holiday.title}
        </Text>
        <Trait icon="moon-outline" tone="text" label={words.length(holiday.nights)} />
        <Text tone="second">{holiday.summary}</Text>
      </Column>
      <Notice icon="call" message={words.howItWorks} />
      <Story item={holiday} routeTitle={words.days} halts={halts} />
    </Screen>
  );
}
