import Constants from 'expo-constants';
import { createApp } from '@/mobile/app/createApp';
import { phoneServices } from '@/mobile/services/phone';
import { startPhoneAuth } from '@/mobile/services/phone/auth';
import { localStack } from './localStack';
import { SmsStrip } from './SmsStrip';

const { firebase, standInsUrl } = localStack(
  `http://${Constants.expoConfig?.hostUri}`,
  startPhoneAuth,
);
const App = createApp({ firebase, phone: phoneServices });

export function PhoneApp() {
  return (
    <App>
      <SmsStrip standInsUrl={standInsUrl} />
    </App>
  );
}
