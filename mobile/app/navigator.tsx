import { createStaticNavigation } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { ErrorBoundary } from '@/mobile/components/ErrorBoundary';
import { StackHeader } from '@/mobile/components/navigation/StackHeader';
import { accountRoutes } from './account/routes';
import { busesRoutes } from './buses/routes';
import { checkoutRoutes } from './checkout/routes';
import { enquiriesRoutes } from './enquiries/routes';
import { excursionsRoutes } from './excursions/routes';
import { flightsRoutes } from './flights/routes';
import { homeRoutes } from './home/routes';
import { hotelsRoutes } from './hotels/routes';
import { NavigatorLayout } from './NavigatorLayout';
import { supportRoutes } from './support/routes';
import { Tabs } from './tabs';
import { travelersRoutes } from './travelers/routes';
import { tripsRoutes } from './trips/routes';

const RootStack = createStackNavigator({
  layout: ({ children }) => <NavigatorLayout>{children}</NavigatorLayout>,
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screenOptions: {
    header: (props) => <StackHeader {...props} />,
    headerMode: 'screen',
    cardStyle: { flex: 1 },
  },
  screens: {
    Tabs: { screen: Tabs, options: { headerShown: false } },
    ...accountRoutes,
    ...busesRoutes,
    ...checkoutRoutes,
    ...enquiriesRoutes,
    ...excursionsRoutes,
    ...flightsRoutes,
    ...homeRoutes,
    ...hotelsRoutes,
    ...supportRoutes,
    ...travelersRoutes,
    ...tripsRoutes,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how useNavigation is typed
  interface RootNavigator extends RootStackType {}
}

export const Navigation = createStaticNavigation(RootStack);
