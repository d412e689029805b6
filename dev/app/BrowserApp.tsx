import { loadAsync as loadFont } from 'expo-font';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { createApp } from '@/mobile/app/createApp';
import { BrowserSheets } from './browser/BrowserSheets';
import { PhoneFrame } from './browser/PhoneFrame';
import { browserServices } from './browser/services';
import { localStack } from './localStack';
import { SmsStrip } from './SmsStrip';

// In a web export the icon library does not find expo-font by itself.
void loadFont('Ionicons', require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'));

const { firebase, standInsUrl } = localStack(location.href, (app) =>
  initializeAuth(app, { persistence: browserLocalPersistence }),
);
const App = createApp({ firebase, phone: browserServices });

export function BrowserApp() {
  return (
    <PhoneFrame>
      <App>
        <SmsStrip standInsUrl={standInsUrl} />
        <BrowserSheets />
      </App>
    </PhoneFrame>
  );
}
