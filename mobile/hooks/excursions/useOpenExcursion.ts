import { useNavigation } from '@react-navigation/native';
import type { Listed } from '@/domain/excursions/browse';

/** Opens the detail on the departure that the card was priced on, so that the price carries over. */
export function useOpenExcursion() {
  const navigation = useNavigation();
  return ({ card, start }: Listed, onItsDate: boolean) =>
    navigation.navigate('PackageDetail', {
      packageId: card.id,
      optionId: start.optionId,
      likedTime: start.time,
      ...(onItsDate && { date: start.date }),
    });
}
