import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { PhoneServices } from './types';

const RETURN_LINK = 'padaav://payment-return';

export const paymentBrowser: PhoneServices['paymentBrowser'] = {
  async open(url) {
    // An ephemeral session spares iOS travelers a "wants to sign in" question on every payment.
    await openAuthSessionAsync(url, RETURN_LINK, { preferEphemeralSession: true });
  },
  dismiss() {
    // Android gives an app no way to close a Custom Tab; the provider's return link does that.
    if (Platform.OS === 'ios') dismissAuthSession();
  },
};
