import type { Choice } from '@/domain/excursions/choice';
import type { Excursion } from '@/domain/excursions/schema';
import { MINUTE, shiftTime, type LocalTime } from '@/domain/time';
import { formatDay, formatTime } from '@/domain/timeWords';
import { tinted } from '@/mobile/constants/palettes';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Icon } from '../../Icon';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { placesLeftWords } from '../quoteWords';

const words = strings.excursions.choose;

type Props = {
  excursion: Excursion;
  choice: Choice;
  /** The start of the booking that is being moved. */
  booked?: LocalTime;
  onPick: (time: string) => void;
};

export function StartTimes({ excursion, choice, booked, onPick }: Props) {
  const styles = useStyles();
  const { option, starts, start } = choice;
  const closesAt = start && shiftTime(start.at, -excursion.cutoffMinutes * MINUTE);
  return (
    <>
      <Row
        wrap
        align="stretch"
        role="radiogroup"
        aria-label={words.startTime(formatDay(choice.date))}
      >
        {starts.map((each) => {
          const chosen = each.time === start?.time;
          const places = each.left ? placesLeftWords(option, each) : words.full;
          return (
            <Touchable
              key={each.time}
              role="radio"
              aria-checked={chosen}
              disabled={!each.hasRoom}
              onPress={() => onPick(each.time)}
              style={[styles.time, chosen && styles.chosen, !each.hasRoom && styles.noRoom]}
            >
              <Row spread>
                <Text
                  variant="figure"
                  tone={each.hasRoom ? 'text' : 'quiet'}
                  struck={!each.hasRoom}
                >
                  {each.time}
                </Text>
                {chosen && <Icon name="checkmark-circle" tone="action" size={18} />}
              </Row>
              <Text variant="small" tone={each.scarce && !chosen ? 'warning' : 'second'}>
                {each.at === booked ? words.yours : places}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {closesAt ? (
        <Text variant="small" tone="quiet">
          {words.closes(formatTime(closesAt), excursion.destination)}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  time: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: tinted(palette.action),
  noRoom: { backgroundColor: palette.inset },
}));
