import { openURL } from 'expo-linking';
import { watchConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { locate } from './location';
import { paymentBrowser } from './paymentBrowser';
import { PinMap } from './PinMap';
import { reminders } from './reminders';
import { eraseSharedFiles, print, shareFile, sharePdf, shareText } from './sharing';
import type { PhoneServices } from './types';

export const phoneServices: PhoneServices = {
  Map: PinMap,
  DatePicker,
  shareText,
  shareFile,
  sharePdf,
  eraseSharedFiles,
  print,
  openLink: async (url) => void (await openURL(url)),
  paymentBrowser,
  reminders,
  watchConnectivity,
  locate,
};
