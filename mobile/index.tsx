import { registerRootComponent } from 'expo';
import { createApp } from './app/createApp';
import { phoneServices } from './services/phone';
import { startPhoneAuth } from './services/phone/auth';

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
const region = process.env.EXPO_PUBLIC_FUNCTIONS_REGION || 'asia-south1';

const App = createApp({
  firebase: {
    options: {
      projectId,
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functions: region,
    firestore: {},
    sharePageUrl:
      process.env.EXPO_PUBLIC_SHARE_PAGE_URL ||
      `https://${region}-${projectId}.cloudfunctions.net/share`,
    startAuth: startPhoneAuth,
  },
  phone: phoneServices,
});

registerRootComponent(() => <App />);
