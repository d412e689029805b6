import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from '@/mobile/components/ErrorBoundary';
import { TabBar } from '@/mobile/components/navigation/TabBar';
import { TabHeader } from '@/mobile/components/navigation/TabHeader';
import { strings } from '@/mobile/constants/strings';
import type { HolidaysParams } from './excursions/routes';
import { lazyRoute } from './lazyRoute';

const titles = strings.common.tabs;

const ICONS = {
  Home: 'home',
  Holidays: 'sunny',
  Trips: 'briefcase',
  Profile: 'person-circle',
} as const;

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} icons={ICONS} />,
  screenOptions: { header: () => <TabHeader /> },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: {
    Home: lazyRoute({
      title: titles.home,
      link: '',
      load: () => require('./home/HomeScreen').HomeScreen,
    }),
    Holidays: lazyRoute<HolidaysParams>({
      title: titles.holidays,
      link: 'holidays',
      load: () => require('./excursions/HolidaysScreen').HolidaysScreen,
    }),
    Trips: lazyRoute({
      title: titles.trips,
      link: 'trips',
      load: () => require('./trips/TripsScreen').TripsScreen,
    }),
    Profile: lazyRoute({
      title: titles.profile,
      link: 'profile',
      load: () => require('./account/ProfileScreen').ProfileScreen,
    }),
  },
});
