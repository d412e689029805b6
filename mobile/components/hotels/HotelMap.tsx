import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HotelResult } from '@/domain/hotels/results';
import { space } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { useHotelPins } from '@/mobile/hooks/hotels/useHotelPins';
import { useBottomInset } from '@/mobile/hooks/useBottomInset';
import { usePhone } from '@/mobile/hooks/usePhone';

type Props = { results: HotelResult[]; draw: (result: HotelResult) => ReactElement };

export function HotelMap({ results, draw }: Props) {
  const phone = usePhone();
  const paddingBottom = useBottomInset() + space.md;
  const { map, picked } = useHotelPins(results);
  return (
    <>
      <phone.Map {...map} label={strings.hotels.mapLabel} style={styles.map} />
      {picked && <View style={[styles.card, { paddingBottom }]}>{draw(picked)}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  card: { paddingHorizontal: space.screen, paddingTop: space.md },
});
