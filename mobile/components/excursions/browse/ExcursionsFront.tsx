import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { usePopular } from '@/mobile/hooks/excursions/usePopular';
import { Chip, ChipRow } from '../../Chip';
import { AskAnExpert, CustomItineraryRow } from '../../enquiries/CustomItinerary';
import { useInputStyles } from '../../Field';
import { Icon } from '../../Icon';
import { Column } from '../../Layout';
import { QueryState } from '../../QueryState';
import { Section } from '../../Section';
import { SkeletonCards } from '../../Skeleton';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { CATEGORY_ICONS } from '../categoryIcons';
import { DestinationStrip } from './DestinationStrip';
import { ExcursionList } from './ExcursionList';
import { SearchSheet } from './SearchSheet';

const words = strings.excursions;

export function ExcursionsFront() {
  const navigation = useNavigation();
  const input = useInputStyles();
  const popular = usePopular();
  const [searching, setSearching] = useState(false);
  const search = () => setSearching(true);

  if (popular.data?.destinations.length === 0) {
    return <AskAnExpert title={words.front.empty} message={words.front.emptyMessage} />;
  }
  return (
    <QueryState padded query={popular} skeleton={<SkeletonCards pictureHeight={150} />}>
      {({ destinations, categories, picks }) => (
        <>
          <ExcursionList
            listed={picks}
            onRefresh={popular.refetch}
            footer={<CustomItineraryRow />}
            header={
              <Column gap={space.sm}>
                <Touchable onPress={search} style={input.box}>
                  <Icon name="search" size={18} />
                  <Text tone="quiet" grow>
                    {words.search.label}
                  </Text>
                </Touchable>
                <Column gap={0}>
                  <ChipRow>
                    {categories.map((category) => (
                      <Chip
                        key={category}
                        icon={CATEGORY_ICONS[category]}
                        label={words.categories[category]}
                        onPress={() => navigation.navigate('ExcursionResults', { category })}
                      />
                    ))}
                  </ChipRow>
                  <Section
                    title={words.front.destinations}
                    action={{ label: words.front.seeAll, onPress: search }}
                  >
                    <DestinationStrip destinations={destinations} />
                  </Section>
                </Column>
                <Section title={words.front.popular} />
              </Column>
            }
          />
          <SearchSheet
            visible={searching}
            destinations={destinations}
            onClose={() => setSearching(false)}
          />
        </>
      )}
    </QueryState>
  );
}
