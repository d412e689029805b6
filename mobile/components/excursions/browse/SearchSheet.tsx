import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import type { Destination } from '@/domain/excursions/catalogue';
import { suggestDestinations } from '@/domain/excursions/search';
import type { Place } from '@/domain/places/place';
import { placeById } from '@/domain/places/search';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import type { ExcursionQuery } from '@/mobile/hooks/excursions/findExcursions';
import { useBottomInset } from '@/mobile/hooks/useBottomInset';
import { rememberPlace, useRecentPlaces } from '@/mobile/store/recentPlaces';
import { Chip, ChipRow } from '../../Chip';
import { IconBadge } from '../../IconBadge';
import { IconRow } from '../../IconRow';
import { Column } from '../../Layout';
import { SearchField } from '../../SearchField';
import { Sheet } from '../../Sheet';
import { PictureRow, THUMBNAIL } from '../PictureRow';

const words = strings.excursions.search;

type Props = { destinations: Destination[]; onClose: () => void };
type Suggestion = { destination: Destination; place?: Place };

function describe({ destination: { id, name, area, excursions }, place }: Suggestion) {
  const where = place && place.id !== id ? words.covers(place.name) : area !== name && area;
  return [where, strings.excursions.count(excursions)].filter(Boolean).join(' · ');
}

function Search({ destinations, onClose }: Props) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const recent = useRecentPlaces('holidays');
  const [typed, setTyped] = useState('');
  const asked = typed.trim();
  const suggestions: Suggestion[] = asked
    ? suggestDestinations(asked, destinations)
    : destinations.map((destination) => ({ destination }));

  function open(query: ExcursionQuery) {
    Keyboard.dismiss();
    onClose();
    navigation.navigate('ExcursionResults', query);
  }

  function openDestination(destinationId: string) {
    const place = placeById(destinationId);
    if (place) rememberPlace('holidays', place);
    open({ destinationId });
  }

  return (
    <>
      <Column style={styles.top}>
        <SearchField
          autoFocus
          label={words.label}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => asked && open({ words: asked })}
        />
        {!asked && recent.length > 0 && (
          <ChipRow>
            {recent.map(({ id, name }) => (
              <Chip
                key={id}
                tone="gold"
                icon="time-outline"
                label={name}
                onPress={() => openDestination(id)}
              />
            ))}
          </ChipRow>
        )}
      </Column>
      <FlatList
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomInset + space.screen }}
        data={suggestions}
        keyExtractor={({ destination }) => destination.id}
        ListHeaderComponent={
          asked ? (
            <IconRow
              leading={<IconBadge icon="search" size={THUMBNAIL} />}
              title={words.forWords(asked)}
              detail={words.forWordsDetail}
              onPress={() => open({ words: asked })}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <PictureRow
            image={item.destination.image}
            category="city"
            title={item.destination.name}
            detail={describe(item)}
            onPress={() => openDestination(item.destination.id)}
          />
        )}
      />
    </>
  );
}

export function SearchSheet({ visible, ...props }: Props & { visible: boolean }) {
  return (
    <Sheet visible={visible} scroll={false} title={words.title} onClose={props.onClose}>
      <Search {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.screen, paddingVertical: space.sm },
});
