import { strings } from '@/mobile/constants/strings';
import { lazyRoute } from '../lazyRoute';

const words = strings.account;

export const accountRoutes = {
  SignIn: lazyRoute({
    title: strings.common.signIn,
    link: 'sign-in',
    load: () => require('./SignInScreen').SignInScreen,
  }),
  YourDetails: lazyRoute({
    title: words.details.title,
    link: 'your-details',
    load: () => require('./YourDetailsScreen').YourDetailsScreen,
  }),
  Notifications: lazyRoute({
    title: words.notifications.title,
    link: 'notifications',
    load: () => require('./NotificationsScreen').NotificationsScreen,
  }),
  DataCredits: lazyRoute({
    title: words.credits.title,
    link: 'data-credits',
    load: () => require('./DataCreditsScreen').DataCreditsScreen,
  }),
  DeleteAccount: lazyRoute({
    title: words.deletion.title,
    link: 'delete-account',
    load: () => require('./DeleteAccountScreen').DeleteAccountScreen,
  }),
};
