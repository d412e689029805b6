import { StyleSheet } from 'react-native';
import type { HotelDetail } from '@/domain/hotels/offer';
import { radius, space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { regionOf } from '@/mobile/hooks/hotels/useHotelPins';
import { usePhone } from '@/mobile/hooks/usePhone';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';

const words = strings.hotels;
const NEIGHBOURHOOD = { latSpan: 0.01, lngSpan: 0.02 };

export function HotelFacts({ hotel, description }: Omit<HotelDetail, 'rooms'>) {
  const phone = usePhone();
  const pin = { id: hotel.id, title: hotel.name, latitude: hotel.lat, longitude: hotel.lng };
  return (
    <>
      <Section title={words.about}>
        <Card>
          <Text tone="second">{description}</Text>
          <Row wrap>
            {hotel.amenities.map((amenity) => (
              <Row key={amenity} gap={space.xs} style={styles.amenity}>
                <Icon name="checkmark" tone="good" size={16} />
                <Text variant="smallStrong" grow>
                  {amenity}
                </Text>
              </Row>
            ))}
          </Row>
        </Card>
      </Section>
      <Section title={words.location}>
        <Card>
          <phone.Map
            label={words.mapOf(hotel.name)}
            region={regionOf({ ...hotel, ...NEIGHBOURHOOD })}
            pins={[pin]}
            interactive={false}
            style={styles.map}
          />
          <Text selectable>{hotel.address}</Text>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  amenity: { width: '47%' },
  map: { height: 150, borderRadius: radius.input },
});
