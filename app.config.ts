import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const NAVY = '#0A1628';
const BUNDLE_ID = 'com.padaav.app';

/** expo-notifications asks for remote push, which reminders scheduled on the phone do not need. */
const withoutPush = (config: ExpoConfig) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    return plist;
  });

/** `assets` is the path of mobile/assets from the Expo project's root. */
export const appConfig = (assets: string): ExpoConfig =>
  withoutPush({
    name: 'Padaav',
    slug: 'padaav',
    scheme: 'padaav',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    ios: { bundleIdentifier: BUNDLE_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: BUNDLE_ID,
      // Saved trips hold PNRs and vouchers, which stay on this phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        monochromeImage: `${assets}/adaptive-icon.png`,
        backgroundColor: NAVY,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: `${assets}/splash.png`, imageWidth: 200, backgroundColor: NAVY },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Padaav uses your location to show the closest hotels first.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: `${assets}/notification-icon.png`, color: '#00C8E8' }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
      '@react-native-community/datetimepicker',
      '@react-native-vector-icons/ionicons',
    ],
  });

export default () => appConfig('./mobile/assets');
