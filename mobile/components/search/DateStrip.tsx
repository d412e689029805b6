import { plusDays, type PlainDate } from '@/domain/time';
import { formatDate } from '@/domain/timeWords';
import { tinted } from '@/mobile/constants/palettes';
import { radius, space, TOUCH_TARGET } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useToday } from '@/mobile/hooks/search/useToday';
import { useOnline } from '@/mobile/hooks/useOnline';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DAYS_SHOWN = 5;
const DAYS_BEFORE = 2;

type Props = { date: PlainDate; onChange: (date: PlainDate) => void };

/** The days around the searched one, each a tap away. */
export function DateStrip({ date, onChange }: Props) {
  const styles = useStyles();
  const online = useOnline();
  const today = useToday();
  const earlier = plusDays(date, -DAYS_BEFORE);
  const first = earlier < today ? today : earlier;

  return (
    <Row role="radiogroup" aria-label={strings.places.search.dates} gap={space.xs}>
      {Array.from({ length: DAYS_SHOWN }, (_, index) => plusDays(first, index)).map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === date}
          aria-label={formatDate(day, 'EEEE d MMMM')}
          disabled={!online}
          onPress={() => onChange(day)}
          style={[styles.day, day === date && styles.chosen]}
        >
          <Text
            variant="label"
            tone={day === date ? 'action' : 'quiet'}
            maxFontSizeMultiplier={1.2}
          >
            {formatDate(day, 'EEE')}
          </Text>
          <Text
            variant="smallStrong"
            tone={day === date ? 'action' : 'text'}
            center
            maxFontSizeMultiplier={1.2}
          >
            {formatDate(day, 'd MMM')}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: tinted(palette.action),
}));
