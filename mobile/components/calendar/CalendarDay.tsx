import { formatDate } from '@/domain/timeWords';
import { use } from 'react';
import type { DateData } from 'react-native-calendars';
import { tinted } from '@/mobile/constants/palettes';
import { radius, TOUCH_TARGET } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CalendarContext } from './calendarContext';

export function CalendarDay({ date }: { date?: DateData }) {
  const styles = useStyles();
  const { selected, rangeEnd, min, max, dayInfo, onSelect } = use(CalendarContext);
  if (!date) return null;

  const day = date.dateString;
  const outOfRange = (!!min && day < min) || (!!max && day > max);
  const info = outOfRange ? undefined : dayInfo?.(day);
  const disabled = outOfRange || info?.disabled;
  const chosen = day === selected || day === rangeEnd;
  const between = !!selected && !!rangeEnd && day > selected && day < rangeEnd;
  const spoken = [
    formatDate(day, 'EEEE d MMMM yyyy'),
    info?.spoken ?? info?.caption,
    chosen && strings.common.calendar.chosen,
  ];

  return (
    <Touchable
      testID={`day-${day}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onSelect(day)}
      style={[
        styles.day,
        between && styles.between,
        chosen && styles.chosen,
        disabled && !chosen && styles.disabled,
      ]}
    >
      <Text variant="strong" tone={chosen ? 'onAction' : 'text'} maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
      {dayInfo && (
        <Text
          variant="small"
          tone={chosen ? 'onAction' : (info?.tone ?? 'second')}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.caption}
        >
          {info?.caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  between: { ...tinted(palette.action), borderRadius: 0 },
  chosen: { backgroundColor: palette.action },
  disabled: { opacity: 0.4 },
  caption: { fontSize: 11, lineHeight: 14, minHeight: 14, letterSpacing: -0.3 },
}));
