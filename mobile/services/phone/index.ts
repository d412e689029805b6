import { openURL } from 'expo-linking';
import { watchConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { locate } from './location';
import { paymentBrowser } from './paymentBrowser';
import { PinMap } from './PinMap';
import { reminders } from './reminders';
import { print, shareFile, sharePdf, shareText } from './sharing';
import type { PhoneServices } from './types';

export const phoneServices: PhoneServices = {
  Map: PinMap,
  DatePicker,
  shareText,
  shareFile,
  sharePdf,
  print,
  openLink: async (url) => void (await openURL(url)),
  paymentBrowser,
  reminders,
  watchConnectivity,
  locate,
};
