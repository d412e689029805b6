// Lets this config import another TypeScript file.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { appConfig } from '../app.config';

const ASSETS = '../mobile/assets';

export default (): ExpoConfig => ({
  ...appConfig(ASSETS),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: `${ASSETS}/icon.png` },
});
