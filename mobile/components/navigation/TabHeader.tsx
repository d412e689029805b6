import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../OfflineBanner';

/** A tab draws its own headline; this keeps it clear of the status bar. */
export function TabHeader() {
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <OfflineBanner />
    </View>
  );
}
