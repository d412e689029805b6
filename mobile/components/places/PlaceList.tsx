import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Place, PlaceKind, PlaceUse } from '@/domain/places/place';
import { popularPlaces, searchPlaces } from '@/domain/places/search';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useScrollProps } from '@/mobile/hooks/useScrollProps';
import { rememberPlace, useRecentPlaces } from '@/mobile/store/recentPlaces';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { IconRow } from '../IconRow';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import { Section } from '../Section';
import { Text } from '../Text';
import { RecentChips } from './RecentChips';

const words = strings.places;
const MAX_TYPED = 80;

const ICONS: Record<PlaceKind, IconName> = {
  airport: 'airplane',
  city: 'business',
  region: 'map',
  landmark: 'flag',
};

export type PlaceListProps = {
  use: PlaceUse;
  onPick: (place: Place) => void;
  /** Also offers the typed text itself, for what is not a place, such as a hotel's name. */
  asTyped?: { title: (typed: string) => string; onPick: (typed: string) => void };
};

/** A search field over its suggestions, with recent and popular places until something is typed. */
export function PlaceList({ use, onPick, asTyped }: PlaceListProps) {
  const scrollProps = useScrollProps();
  const recent = useRecentPlaces(use);
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed.trim());
  const places = useMemo(() => (text ? searchPlaces(text, use) : popularPlaces(use)), [text, use]);

  function pick(place: Place) {
    rememberPlace(use, place);
    onPick(place);
  }

  function submit() {
    if (asTyped && typed.trim()) return asTyped.onPick(typed.trim());
    const [best] = searchPlaces(typed, use);
    if (best) pick(best);
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={words.hints[use]}
          maxLength={MAX_TYPED}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </View>
      <ScrollView {...scrollProps}>
        {!text && recent.length > 0 && (
          <Section title={words.recent}>
            <RecentChips places={recent} onPick={pick} />
          </Section>
        )}
        {!text && <Section title={words.popular} />}
        {places.length > 0 && (
          <RowGroup>
            {places.map((place) => (
              <IconRow
                key={place.id}
                icon={ICONS[place.kind]}
                title={place.name}
                detail={place.area}
                aria-label={[place.name, place.code, place.area].filter(Boolean).join(', ')}
                trailing={place.code ? <Text variant="figureBody">{place.code}</Text> : null}
                onPress={() => pick(place)}
              />
            ))}
          </RowGroup>
        )}
        {text && asTyped ? (
          <RowGroup>
            <IconRow icon="search" title={asTyped.title(text)} onPress={submit} />
          </RowGroup>
        ) : null}
        {!places.length && !asTyped && (
          <EmptyState icon="search" title={words.noMatch(text)} message={words.noMatchHint} />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.screen, paddingTop: space.screen, paddingBottom: space.xs },
});
