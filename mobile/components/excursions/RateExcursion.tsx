import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Booking } from '@/domain/booking/booking';
import { STAR_VALUES, wentOnExcursion, type StarValue } from '@/domain/excursions/ratings';
import { MINUTE } from '@/domain/time';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useRate } from '@/mobile/hooks/excursions/useRate';
import { useNow } from '@/mobile/hooks/useNow';
import { Button } from '../Button';
import { Card } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { Icon } from '../Icon';
import { IconRow } from '../IconRow';
import { Row } from '../Layout';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const words = strings.excursions.ratings;

/** Asks for stars once the excursion is over. For any other booking it draws nothing. */
export function RateExcursion({ booking }: { booking: Booking }) {
  const now = useNow(MINUTE);
  const rate = useRate(booking.id);
  const [stars, setStars] = useState<StarValue>();

  if (booking.rating !== null) {
    return (
      <RowGroup>
        <IconRow icon="star" tone="gold" title={words.given(booking.rating)} />
      </RowGroup>
    );
  }
  if (!wentOnExcursion(booking, now)) return null;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {words.ask}
      </Text>
      <Text variant="small" tone="second">
        {words.askDetail}
      </Text>
      <Row gap={0} role="radiogroup" aria-label={words.ask}>
        {STAR_VALUES.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={words.stars(value)}
            aria-checked={value === stars}
            onPress={() => setStars(value)}
            style={styles.star}
          >
            <Icon name={stars && value <= stars ? 'star' : 'star-outline'} tone="gold" size={32} />
          </Touchable>
        ))}
      </Row>
      <ErrorNotice error={rate.error} />
      {stars && (
        <Button label={words.send} loading={rate.isPending} onPress={() => rate.mutate(stars)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ star: { padding: space.sm, borderRadius: radius.card } });
