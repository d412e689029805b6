import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PhoneContext } from '@/mobile/hooks/usePhone';
import { connectFirebase, type FirebaseSettings } from '@/mobile/services/firebase';
import type { PhoneServices } from '@/mobile/services/phone/types';
import { queryClient } from '@/mobile/services/queryClient';
import { watchAccount } from '@/mobile/services/signIn';
import { followSession, useAccountStore } from '@/mobile/store/account';
import { usePreferences } from '@/mobile/store/preferences';
import { ThemedApp } from './ThemedApp';

export type AppSettings = { firebase: FirebaseSettings; phone: PhoneServices };

/** The app's root component, connected to these services. Its children are drawn over the screens. */
export function createApp({ firebase, phone }: AppSettings) {
  connectFirebase(firebase);
  onlineManager.setEventListener(phone.watchConnectivity);
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
  const restoring = Promise.all([
    usePreferences.persist.rehydrate(),
    useAccountStore.persist.rehydrate(),
  ]);

  return function App({ children }: { children?: ReactNode }) {
    const [restored, setRestored] = useState(false);

    useEffect(() => {
      void restoring.then(() => setRestored(true));
    }, []);
    // Auth has the last word, so it speaks after the remembered account is back.
    useEffect(() => (restored ? watchAccount(followSession) : undefined), [restored]);

    if (!restored) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <QueryClientProvider client={queryClient}>
            <PhoneContext value={phone}>
              <ThemedApp>{children}</ThemedApp>
            </PhoneContext>
          </QueryClientProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
