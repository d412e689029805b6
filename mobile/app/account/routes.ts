import { strings } from '@/mobile/constants/strings';
import { lazyRoute } from '../lazyRoute';

export const accountRoutes = {
  SignIn: lazyRoute({
    title: strings.common.signIn,
    link: 'sign-in',
    load: () => require('./SignInScreen').SignInScreen,
  }),
};
