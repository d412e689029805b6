import { useNavigation } from '@react-navigation/native';
import { outlineOf } from '@/domain/booking/offer';
import { instantOf, type Instant } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';
import type { NextStep } from '@/domain/trips/nextStep';
import type { Accent } from '@/mobile/constants/palettes';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { dotted, formatTimeLeft, formatWait, whereToBe } from '@/mobile/utils/tripWords';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { MODE_ICONS } from './modeIcons';

const { next: words, events } = strings.trips;

type Wording = { tone: Accent; title: string; lines: string[]; clock: string; action: string };

function wordingOf(step: NextStep, now: Instant): Wording {
  switch (step.kind) {
    case 'pay': {
      const { change, details } = step.booking;
      const { title, start } = outlineOf(change?.details ?? details);
      return {
        tone: 'warning',
        title: change ? words.payChange : words.pay,
        lines: [dotted(title, formatTime(start))],
        clock: words.left(formatTimeLeft(step.by, now)),
        action: words.actions.pay,
      };
    }
    case 'check_in': {
      const { from, to, airlineName, window } = step.checkIn;
      return {
        tone: 'good',
        title: words.checkIn(to.city),
        lines: [dotted(airlineName, formatTime(from.at))],
        clock: words.left(formatTimeLeft(instantOf(window?.closes ?? from.at), now)),
        action: words.actions.check_in,
      };
    }
    case 'go': {
      const { kind, item, at } = step.event;
      return {
        tone: 'action',
        title: item.title,
        lines: [
          dotted(item.flightNumber ?? events.kinds[kind], formatTime(at)),
          whereToBe(step.event),
        ],
        clock: formatWait(at, now),
        action: words.actions[kind],
      };
    }
  }
}

export function NextStepCard({ step, now }: { step: NextStep; now: Instant }) {
  const navigation = useNavigation();
  const { tone, title, lines, clock, action } = wordingOf(step, now);
  const { id: bookingId, mode } = step.booking;
  return (
    <Card tone={tone} testID="next-step" style={{ gap: space.md }}>
      <Row spread wrap>
        <Text variant="label" tone={tone}>
          {words.label}
        </Text>
        <Text variant="figureSmall" tone={tone}>
          {clock}
        </Text>
      </Row>
      <Row gap={space.md} align="flex-start">
        <IconBadge icon={MODE_ICONS[mode]} tone={tone} size={46} />
        <Column gap={2} grow>
          <Text variant="heading">{title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="small" tone="second">
              {line}
            </Text>
          ))}
        </Column>
      </Row>
      <Button
        compact
        label={action}
        onPress={() =>
          step.kind === 'pay'
            ? navigation.navigate('Payment', { bookingId })
            : navigation.navigate('BookingDetail', { bookingId })
        }
      />
    </Card>
  );
}
