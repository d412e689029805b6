import { create as encode } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Column } from '../../Layout';
import { Text } from '../../Text';

const words = strings.trips.ticket;
const SIDE = 256;
// Scanners need this many blank squares around the code.
const MARGIN = 4;

function squaresOf(code: string) {
  const { size, data } = encode(code, { errorCorrectionLevel: 'H' }).modules;
  const square = (at: number) =>
    `M${MARGIN + (at % size)} ${MARGIN + Math.floor(at / size)}h1v1h-1z`;
  const path = Array.from(data, (isDark, at) => (isDark ? square(at) : '')).join('');
  return { path, span: size + 2 * MARGIN };
}

/** Black on white in both themes, with the most error correction, for a cracked screen in the sun. */
export function VoucherQr({ code }: { code: string }) {
  const { path, span } = useMemo(() => squaresOf(code), [code]);
  return (
    <Column align="center">
      <View accessible role="img" aria-label={words.qr} style={styles.frame}>
        <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${span} ${span}`}>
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
