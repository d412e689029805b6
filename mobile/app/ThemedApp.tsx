import { createURL } from 'expo-linking';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ErrorBoundary } from '@/mobile/components/ErrorBoundary';
import { ToastPill } from '@/mobile/components/ToastPill';
import { palettes } from '@/mobile/constants/palettes';
import { strings } from '@/mobile/constants/strings';
import { themes } from '@/mobile/constants/themes';
import { SchemeContext } from '@/mobile/hooks/useTheme';
import { usePreferences } from '@/mobile/store/preferences';
import { Navigation } from './navigator';

const linking: ComponentProps<typeof Navigation>['linking'] = {
  prefixes: [createURL('/'), 'padaav://'],
  // That link only closes the payment browser; the Payment screen beneath it carries on.
  filter: (url) => !url.includes('payment-return'),
  // Keeps the tabs beneath a linked screen, so that Back has somewhere to go.
  config: { initialRouteName: 'Tabs' },
};

const documentTitle = { formatter: () => strings.common.appName };

export function ThemedApp({ children }: { children: ReactNode }) {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choice = usePreferences((preferences) => preferences.theme);
  const scheme = choice === 'system' ? phoneScheme : choice;

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].screen);
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={themes[scheme].paper}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary>
          <Navigation
            theme={themes[scheme].navigation}
            linking={linking}
            documentTitle={documentTitle}
            onReady={hideSplash}
          />
        </ErrorBoundary>
        {children}
        <ToastPill />
      </PaperProvider>
    </SchemeContext>
  );
}
