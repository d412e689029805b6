import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FlatList, StyleSheet, View } from 'react-native';

import { searchCountries } from '@/domain/nationalities';
import { countryName } from '@/domain/places/countries';
import { ChoiceRow } from '@/mobile/components/ChoiceRow';
import { Divider } from '@/mobile/components/Divider';
import { EmptyState } from '@/mobile/components/EmptyState';
import { PickerField } from '@/mobile/components/PickerField';
import { SearchField } from '@/mobile/components/SearchField';
import { Sheet } from '@/mobile/components/Sheet';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';

const words = strings.travelers.fields;

function CountryList({ chosen, onChoose }: { chosen: string; onChoose: (code: string) => void }) {
  const [typed, setTyped] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={words.searchCountries}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <FlatList
        data={searchCountries(typed)}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="earth-outline" title={words.noCountry} />}
        renderItem={({ item: code }) => (
          <ChoiceRow
            title={countryName(code)}
            selected={code === chosen}
            onPress={() => onChoose(code)}
          />
        )}
      />
    </>
  );
}

export function NationalityField({ name }: { name: string }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ name });
  const [isOpen, setOpen] = useState(false);

  function choose(code: string) {
    onChange(code);
    setOpen(false);
  }

  return (
    <>
      <PickerField
        label={words.nationality}
        value={countryName(value)}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        scroll={false}
        title={words.nationality}
        onClose={() => setOpen(false)}
      >
        <CountryList chosen={value} onChoose={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ search: { padding: space.screen, paddingBottom: space.sm } });
