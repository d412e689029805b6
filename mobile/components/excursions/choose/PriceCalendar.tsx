import { StyleSheet } from 'react-native';
import { outlookOn, type Choice, type DayOutlook } from '@/domain/excursions/choice';
import type { Excursion } from '@/domain/excursions/schema';
import { lastDateFor, todayFor, type Market } from '@/domain/excursions/starts';
import { formatRupees, PAISE_PER_RUPEE } from '@/domain/money';
import type { PlainDate } from '@/domain/time';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import type { DayInfo } from '../../calendar/calendarContext';
import { Card } from '../../Card';
import { MonthCalendar } from '../../MonthCalendar';
import { Text } from '../../Text';

const words = strings.excursions.choose;

/** At most five characters, rounded up so that a day never looks cheaper than it is. */
function shortPrice(paise: number): string {
  const rupees = Math.ceil(paise / PAISE_PER_RUPEE);
  if (rupees < 10_000) return `₹${rupees}`;
  return rupees <= 99_000
    ? `₹${Math.ceil(rupees / 1000)}k`
    : `₹${Math.ceil(rupees / 10_000) / 10}L`;
}

function dayInfoOf(outlook: DayOutlook): DayInfo {
  if (outlook.state === 'closed') return { disabled: true };
  if (outlook.state === 'full') return { caption: words.full, tone: 'bad' };
  const [caption, spoken] = [shortPrice(outlook.totalPaise), formatRupees(outlook.totalPaise)];
  return outlook.state === 'scarce'
    ? { caption: caption + words.fewMark, spoken: `${spoken}, ${words.few}`, tone: 'warning' }
    : { caption, spoken };
}

type Props = {
  excursion: Excursion;
  choice: Choice;
  market: Market;
  /** The date of the booking that is being moved. */
  bookedDate?: PlainDate;
  onPick: (date: PlainDate) => void;
};

export function PriceCalendar({ excursion, choice, market, bookedDate, onPick }: Props) {
  return (
    <Card style={styles.card}>
      <MonthCalendar
        selected={choice.date}
        min={todayFor(excursion, market.now)}
        max={lastDateFor(excursion, market.now)}
        dayInfo={(date) =>
          date === bookedDate
            ? { caption: words.yoursShort, spoken: words.yours, tone: 'good' }
            : dayInfoOf(outlookOn(excursion, choice, date, market))
        }
        onSelect={onPick}
      />
      <Text variant="small" tone="quiet" center>
        {words.dateNote(choice.travelers)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: space.xs, paddingTop: space.xs } });
