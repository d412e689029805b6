import { create } from 'zustand';

type Sheets = { sharedText: string | null; payment: { url: string; onClosed: () => void } | null };

export const useSheets = create<Sheets>(() => ({ sharedText: null, payment: null }));

export const showSharedText = (sharedText: string | null) => useSheets.setState({ sharedText });

export function closePaymentPage() {
  useSheets.getState().payment?.onClosed();
  useSheets.setState({ payment: null });
}

export function openPaymentPage(url: string) {
  closePaymentPage();
  return new Promise<void>((onClosed) => useSheets.setState({ payment: { url, onClosed } }));
}
