import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import type { Destination } from '@/domain/excursions/catalogue';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Card } from '../../Card';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import { Picture } from '../Picture';

export function DestinationStrip({ destinations }: { destinations: Destination[] }) {
  const navigation = useNavigation();
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={destinations}
      initialNumToRender={4}
      style={styles.strip}
      contentContainerStyle={styles.line}
      renderItem={({ item: { id, name, image, excursions } }) => (
        <Card
          flush
          style={styles.tile}
          onPress={() => navigation.navigate('ExcursionResults', { destinationId: id })}
        >
          <Picture uri={image} category="city" style={styles.picture} />
          <Column gap={0} style={styles.words}>
            <Text variant="heading">{name}</Text>
            <Text variant="small" tone="second">
              {strings.excursions.count(excursions)}
            </Text>
          </Column>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.screen },
  line: { gap: space.sm, paddingHorizontal: space.screen },
  tile: { width: 136 },
  picture: { height: 120 },
  words: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
