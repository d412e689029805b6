import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { qrDrawing } from '@/domain/itinerary/qr';
import { radius } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Column } from '../../Layout';
import { Text } from '../../Text';

const words = strings.trips.ticket;
const SIDE = 256;

/** Black on white in both themes, which is what scanners expect. */
export function VoucherQr({ code }: { code: string }) {
  const { path, viewBox } = useMemo(() => qrDrawing(code), [code]);
  return (
    <Column align="center">
      <View accessible role="img" aria-label={words.qr} style={styles.frame}>
        <Svg width={SIDE} height={SIDE} viewBox={viewBox}>
          <Path d={path} fill="black" />
        </Svg>
      </View>
      <Text variant="small" tone="second" center>
        {words.showQr}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: 'white', borderRadius: radius.card, overflow: 'hidden' },
});
