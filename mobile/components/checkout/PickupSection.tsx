import { useState } from 'react';
import { get, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { ReviewEntry } from '@/domain/checkout/prefill';
import type { ExcursionOffer } from '@/domain/excursions/offer';
import { MINUTE, clockOf, shiftTime } from '@/domain/time';
import { ChoiceRow } from '@/mobile/components/ChoiceRow';
import { RowGroup } from '@/mobile/components/RowGroup';
import { Section } from '@/mobile/components/Section';
import { Text } from '@/mobile/components/Text';
import { TextField } from '@/mobile/components/TextField';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';

const words = strings.checkout.pickup;

type Props = { offer: ExcursionOffer; tripHotel: string | null };

export function PickupSection({ offer, tripHotel }: Props) {
  const {
    field: { ref, value: pickup, onChange },
    fieldState: { error },
  } = useController<ReviewEntry, 'pickup'>({ name: 'pickup' });
  // Kept apart from the form, so that trying another choice does not erase it.
  const [hotel, setHotel] = useState(pickup?.kind === 'hotel' ? pickup.hotel : (tripHotel ?? ''));
  if (!offer.hotelPickup && !offer.pickupPoints.length) return null;

  const timeOf = (minutesBefore: number) => (
    <Text variant="figureBody">{clockOf(shiftTime(offer.start, -minutesBefore * MINUTE))}</Text>
  );

  function pickUpAt(name: string) {
    setHotel(name);
    onChange({ kind: 'hotel', hotel: name });
  }

  return (
    <Section title={words.title}>
      <RowGroup role="radiogroup" aria-label={words.title}>
        <ChoiceRow
          title={words.none}
          detail={offer.meetingPoint.name}
          trailing={timeOf(0)}
          selected={!pickup}
          onPress={() => onChange(null)}
        />
        {offer.pickupPoints.map(({ id, name, minutesBefore }) => (
          <ChoiceRow
            key={id}
            title={name}
            trailing={timeOf(minutesBefore)}
            selected={pickup?.kind === 'point' && pickup.pointId === id}
            onPress={() => onChange({ kind: 'point', pointId: id })}
          />
        ))}
        {offer.hotelPickup && (
          <View>
            <ChoiceRow
              title={words.hotel}
              detail={words.hotelDetail}
              selected={pickup?.kind === 'hotel'}
              onPress={() => pickUpAt(hotel)}
            />
            {pickup?.kind === 'hotel' && (
              <View style={styles.hotel}>
                <TextField
                  ref={ref}
                  label={words.hotelName}
                  value={hotel}
                  onChangeText={pickUpAt}
                  autoCapitalize="words"
                  error={get(error, 'hotel.message')}
                />
              </View>
            )}
          </View>
        )}
      </RowGroup>
      {error?.message && (
        <Text role="alert" variant="small" tone="bad">
          {error.message}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ hotel: { padding: space.card, paddingTop: 0 } });
