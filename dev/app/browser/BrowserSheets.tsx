import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { Button } from '@/mobile/components/Button';
import { Card } from '@/mobile/components/Card';
import { SheetFrame } from '@/mobile/components/SheetFrame';
import { Text } from '@/mobile/components/Text';
import { showToast } from '@/mobile/store/toast';
import { closePaymentPage, showSharedText, useSheets } from './sheets';

function ShareSheet({ text }: { text: string }) {
  async function copy() {
    await setStringAsync(text);
    showToast('Copied');
  }
  return (
    <SheetFrame
      visible
      title="Share sheet"
      onClose={() => showSharedText(null)}
      footer={<Button label="Copy" icon="copy-outline" onPress={copy} />}
    >
      <Card>
        <Text testID="shared-text" selectable>
          {text}
        </Text>
      </Card>
    </SheetFrame>
  );
}

function PaymentSheet({ url }: { url: string }) {
  useEffect(() => {
    const closeOnReturn = ({ data }: MessageEvent) => {
      if (data === 'padaav:payment-return') closePaymentPage();
    };
    window.addEventListener('message', closeOnReturn);
    return () => window.removeEventListener('message', closeOnReturn);
  }, []);

  return (
    <SheetFrame visible scroll={false} title="Payment page" onClose={closePaymentPage}>
      <iframe title="Payment page" src={url} style={{ flex: 1, border: 0, background: 'white' }} />
    </SheetFrame>
  );
}

/** What the phone would draw over the app: its share sheet and its in-app browser. */
export function BrowserSheets() {
  const { sharedText, payment } = useSheets();
  if (payment) return <PaymentSheet url={payment.url} />;
  return sharedText ? <ShareSheet text={sharedText} /> : null;
}
