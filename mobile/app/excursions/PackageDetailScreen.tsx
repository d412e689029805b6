import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { ExcursionDetail } from '@/mobile/components/excursions/detail/ExcursionDetail';
import { HolidayDetail } from '@/mobile/components/excursions/detail/HolidayDetail';
import { NotOnSale } from '@/mobile/components/excursions/NotOnSale';
import { SaveButton } from '@/mobile/components/excursions/SaveButton';
import { QueryState } from '@/mobile/components/QueryState';
import { SkeletonCards } from '@/mobile/components/Skeleton';
import { usePackage } from '@/mobile/hooks/excursions/usePackage';
import type { PackageDetailParams } from './routes';

export function PackageDetailScreen({ route }: StaticScreenProps<PackageDetailParams>) {
  const navigation = useNavigation();
  const { packageId, ...leaning } = route.params;
  const query = usePackage(packageId);

  useLayoutEffect(() => {
    if (!query.data) return;
    const { id, title, destination, isExcursion } = query.data;
    navigation.setOptions({
      title: destination,
      headerRight: () => isExcursion && <SaveButton id={id} title={title} />,
    });
  }, [navigation, query.data]);

  return (
    <QueryState
      padded
      query={query}
      skeleton={<SkeletonCards count={1} pictureHeight={230} />}
      empty={<NotOnSale />}
    >
      {(item) =>
        item.isExcursion ? (
          <ExcursionDetail excursion={item} leaning={leaning} />
        ) : (
          <HolidayDetail holiday={item} />
        )
      }
    </QueryState>
  );
}
