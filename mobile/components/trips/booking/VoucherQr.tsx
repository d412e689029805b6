import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius } from '@/mobile/constants/scales';
import { strings } from '@/mobile/constants/strings';
import { Column } from '../../Layout';
import { Text } from '../../Text';

const words = strings.trips.ticket;

/** Black on white in both themes, with the most error correction, for a cracked screen in the sun. */
export function VoucherQr({ code }: { code: string }) {
  return (
    <Column align="center">
      <View accessible role="img" aria-label={words.qr} style={styles.frame}>
        <QRCode value={code} size={200} quietZone={28} ecl="H" />
      </View>
      <Text variant="small" tone="second" center>
        {words.showQr}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
