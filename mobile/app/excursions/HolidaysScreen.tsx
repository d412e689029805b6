import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ExcursionsFront } from '@/mobile/components/excursions/browse/ExcursionsFront';
import { HolidayPackages } from '@/mobile/components/excursions/browse/HolidayPackages';
import { SavedExcursions } from '@/mobile/components/excursions/browse/SavedExcursions';
import { HeadlineTabs } from '@/mobile/components/HeadlineTabs';
import { Screen } from '@/mobile/components/Screen';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import type { HolidaysParams } from './routes';

const TABS = (['excursions', 'packages', 'saved'] as const).map((value) => ({
  value,
  label: strings.excursions.tabs[value],
}));

export function HolidaysScreen({ route }: StaticScreenProps<HolidaysParams>) {
  const navigation = useNavigation();
  const tab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'excursions';
  const show = (next: typeof tab) => navigation.dispatch(CommonActions.setParams({ tab: next }));
  return (
    <Screen scroll={false}>
      <View style={styles.headline}>
        <HeadlineTabs options={TABS} value={tab} onChange={show} />
      </View>
      {tab === 'excursions' && <ExcursionsFront />}
      {tab === 'packages' && <HolidayPackages />}
      {tab === 'saved' && <SavedExcursions onBrowse={() => show('excursions')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: space.screen, paddingTop: space.md },
});
