import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const WIDEST_PHONE = 500;

export function PhoneFrame({ children }: { children: ReactNode }) {
  const wide = useWindowDimensions().width > WIDEST_PHONE;
  return (
    <View role="main" style={[styles.fill, wide && styles.desk]}>
      <View style={[styles.fill, wide && styles.phone]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desk: { alignItems: 'center', justifyContent: 'center', padding: 16, backgroundColor: '#050B16' },
  phone: { width: 402, maxHeight: 856, borderWidth: 6, borderRadius: 28, borderColor: '#22344F' },
});
