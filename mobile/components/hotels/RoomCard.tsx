import { freeUntil, tierAt } from '@/domain/booking/policy';
import type { HotelResult } from '@/domain/hotels/results';
import type { Instant } from '@/domain/time';
import { formatTime } from '@/domain/timeWords';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { themedStyles } from '@/mobile/hooks/useTheme';
import { Card } from '../Card';
import { PriceTag } from '../home/PriceTag';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const words = strings.hotels;

type Props = {
  result: HotelResult;
  nights: number;
  now: Instant;
  chosen: boolean;
  onPress: () => void;
};

export function RoomCard({ result: { offer, price }, nights, now, chosen, onPress }: Props) {
  const styles = useStyles();
  const { room, policy } = offer;
  const [tier, free] = [tierAt(policy, now), freeUntil(policy, now)];
  const refund = tier
    ? words.partRefund(tier.refundPct, formatTime(tier.until))
    : words.nonRefundable;

  return (
    <Card role="radio" aria-checked={chosen} onPress={onPress} style={chosen && styles.chosen}>
      <Row align="flex-start" gap={space.md}>
        <Column grow gap={2}>
          <Text variant="heading">{room.name}</Text>
          <Text variant="small" tone="second">
            {`${room.beds} · ${room.breakfast ? words.breakfast : words.roomOnly}`}
          </Text>
          <Text variant="small" tone={free ? 'good' : 'second'}>
            {free ? words.freeUntil(formatTime(free)) : refund}
          </Text>
        </Column>
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          tone={chosen ? 'action' : 'quiet'}
          size={22}
        />
      </Row>
      <PriceTag price={price} note={words.totalFor(nights)} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({ chosen: { borderColor: palette.action } }));
