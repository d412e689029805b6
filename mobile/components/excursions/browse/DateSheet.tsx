import { BOOKING_HORIZON_DAYS } from '@/domain/excursions/schedule';
import { plusDays, type PlainDate } from '@/domain/time';
import { strings } from '@/mobile/constants/strings';
import { useToday } from '@/mobile/hooks/search/useToday';
import { Chip, ChipRow } from '../../Chip';
import { MonthCalendar } from '../../MonthCalendar';
import { Sheet } from '../../Sheet';

const words = strings.excursions.filters;

type Props = {
  visible: boolean;
  date: PlainDate | null;
  onChange: (date: PlainDate | null) => void;
  onClose: () => void;
};

export function DateSheet({ date, onChange, ...sheet }: Props) {
  const today = useToday();
  const shortcuts = [
    { label: words.anyDate, value: null },
    { label: words.today, value: today },
    { label: words.tomorrow, value: plusDays(today, 1) },
  ];

  function pick(picked: PlainDate | null) {
    sheet.onClose();
    onChange(picked);
  }

  return (
    <Sheet {...sheet} title={words.date}>
      <ChipRow wrap>
        {shortcuts.map(({ label, value }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={value === date}
            onPress={() => pick(value)}
          />
        ))}
      </ChipRow>
      <MonthCalendar
        selected={date ?? undefined}
        min={today}
        max={plusDays(today, BOOKING_HORIZON_DAYS)}
        onSelect={pick}
      />
    </Sheet>
  );
}
