import { useState } from 'react';
import { FlatList } from 'react-native';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useHolidays, type RegionChoice } from '@/mobile/hooks/excursions/useHolidays';
import { useListProps } from '@/mobile/hooks/useListProps';
import { EmptyState } from '../../EmptyState';
import { CustomItineraryRow } from '../../enquiries/CustomItinerary';
import { Column } from '../../Layout';
import { QueryState } from '../../QueryState';
import { SearchField } from '../../SearchField';
import { Segments } from '../../Segments';
import { SkeletonCards } from '../../Skeleton';
import { HolidayTile } from './HolidayTile';

const words = strings.excursions.packages;
const REGIONS = (['all', 'domestic', 'international'] as const).map((value) => ({
  value,
  label: words.regions[value],
}));

export function HolidayPackages() {
  const [typed, setTyped] = useState('');
  const [region, setRegion] = useState<RegionChoice>('all');
  const holidays = useHolidays(typed, region);
  return (
    <FlatList
      {...useListProps(holidays.refetch)}
      data={holidays.data}
      initialNumToRender={3}
      renderItem={({ item }) => <HolidayTile card={item} />}
      ListHeaderComponent={
        <Column gap={space.md}>
          <SearchField label={words.search} value={typed} onChangeText={setTyped} />
          <Segments label={words.region} options={REGIONS} value={region} onChange={setRegion} />
          <CustomItineraryRow />
        </Column>
      }
      ListEmptyComponent={
        <QueryState query={holidays} skeleton={<SkeletonCards pictureHeight={150} />}>
          {() => <EmptyState icon="search" title={words.none} message={words.noneMessage} />}
        </QueryState>
      }
    />
  );
}
