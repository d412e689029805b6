import { StyleSheet } from 'react-native';
import type { Destination } from '@/domain/excursions/catalogue';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../Card';
import { Picture } from '../excursions/Picture';
import { Column, Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';

const SHOWN = 6;

type Props = { destinations: Destination[]; onPick: (destination: Destination) => void };

export function PopularDestinations({ destinations, onPick }: Props) {
  if (!destinations.length) return null;
  return (
    <Section title={strings.home.popular}>
      <Row wrap gap={space.md} align="stretch">
        {destinations.slice(0, SHOWN).map((destination) => (
          <Card key={destination.id} flush onPress={() => onPick(destination)} style={styles.tile}>
            <Picture uri={destination.image} style={styles.picture} />
            <Column gap={0} style={styles.words}>
              <Text variant="strong">{destination.name}</Text>
              <Text variant="small" tone="second">
                {destination.area}
              </Text>
            </Column>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  picture: { width: '100%', height: 104 },
  words: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
