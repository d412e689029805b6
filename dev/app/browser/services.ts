import type { PhoneServices, SharedFile } from '@/mobile/services/phone/types';
import { DateInput } from './DateInput';
import { DrawnMap } from './DrawnMap';
import { closePaymentPage, openPaymentPage, showSharedText } from './sheets';

const PRINT_FRAME_ID = 'printed-page';

async function download({ name, mime, contents }: SharedFile) {
  const href = URL.createObjectURL(new Blob([contents], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** The frame stays until the next print: removing it would close the browser's dialog. */
async function print(html: string) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

function watchConnectivity(listener: (online: boolean) => void) {
  // Only changes count: with just a loopback interface, `navigator.onLine` is false from the start.
  const watching = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: watching.signal });
  window.addEventListener('offline', () => listener(false), { signal: watching.signal });
  return () => watching.abort();
}

export const browserServices: PhoneServices = {
  Map: DrawnMap,
  DatePicker: DateInput,
  shareText: async (text) => showSharedText(text),
  shareFile: download,
  // A download leaves no copy with the app.
  eraseSharedFiles() {},
  sharePdf: ({ html }) => print(html),
  print,
  openLink: async (url) => void window.open(url, '_blank', 'noopener'),
  paymentBrowser: { open: openPaymentPage, dismiss: closePaymentPage },
  reminders: {
    async replaceAll(reminders) {
      localStorage.setItem('standIn.reminders', JSON.stringify(reminders));
      return true;
    },
    onOpen: () => () => {},
  },
  watchConnectivity,
  locate: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        () => resolve(null),
        { timeout: 5000 },
      ),
    ),
};
