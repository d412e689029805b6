import { useNavigation } from '@react-navigation/native';
import type { FreeDay } from '@/domain/excursions/suggestions';
import { formatRupees } from '@/domain/money';
import { formatMinutes } from '@/domain/timeWords';
import { strings } from '@/mobile/constants/strings';
import { useOpenExcursion } from '@/mobile/hooks/excursions/useOpenExcursion';
import { useSuggestions } from '@/mobile/hooks/excursions/useSuggestions';
import { useOnline } from '@/mobile/hooks/useOnline';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { PictureRow } from './PictureRow';
import { priceUnit } from './quoteWords';

const words = strings.excursions.front;

/** Draws nothing when there is nothing to suggest, or no connection to book it over. */
export function FreeDaySuggestions(day: FreeDay) {
  const navigation = useNavigation();
  const online = useOnline();
  const open = useOpenExcursion();
  const suggestions = useSuggestions(day);
  const destinationId = suggestions[0]?.card.destinationId;
  if (!online || !destinationId) return null;

  const seeAll = () => navigation.navigate('ExcursionResults', { destinationId, date: day.date });
  return (
    <Section title={words.freeDay} action={{ label: words.seeAll, onPress: seeAll }}>
      <RowGroup>
        {suggestions.map((listed) => {
          const { card, start, price, option } = listed;
          const cost = `${formatRupees(price.totalPaise)} ${priceUnit(option)}`;
          return (
            <PictureRow
              key={card.id}
              image={card.image}
              category={card.category}
              title={card.title}
              detail={[start.time, formatMinutes(card.durationMinutes), cost].join(' · ')}
              trailing={null}
              onPress={() => open(listed, true)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
