import Calendar from 'react-native-calendars/src/calendar';
import { CalendarContext, type CalendarChoice } from './calendar/calendarContext';
import { CalendarDay } from './calendar/CalendarDay';
import { CalendarHeader } from './calendar/CalendarHeader';

const MONDAY = 1;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };
const FULL_WIDTH = { paddingLeft: 0, paddingRight: 0 };

type Props = CalendarChoice & {
  /** Called with `YYYY-MM` when another month comes into view. */
  onMonthChange?: (month: string) => void;
};

/** Opens on the month of `selected` (or `min`), and follows it when it changes. */
export function MonthCalendar({ onMonthChange, ...choice }: Props) {
  return (
    <CalendarContext value={choice}>
      <Calendar
        initialDate={choice.selected ?? choice.min}
        firstDay={MONDAY}
        hideExtraDays
        theme={THEME}
        style={FULL_WIDTH}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        onMonthChange={({ dateString }) => onMonthChange?.(dateString.slice(0, 7))}
      />
    </CalendarContext>
  );
}
