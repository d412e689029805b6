import { registerRootComponent } from 'expo';
import { deployedFunctionsUrl, REGION } from '@/domain/region';
import { createApp } from './app/createApp';
import { phoneServices } from './services/phone';
import { startPhoneAuth } from './services/phone/auth';

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '';

const App = createApp({
  firebase: {
    options: {
      projectId,
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functions: REGION,
    firestore: {},
    sharePageUrl:
      process.env.EXPO_PUBLIC_SHARE_PAGE_URL || `${deployedFunctionsUrl(projectId)}/share`,
    startAuth: startPhoneAuth,
  },
  phone: phoneServices,
});

registerRootComponent(() => <App />);
