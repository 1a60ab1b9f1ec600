import type { RouteDefinitions } from '../routeTypes';
import { AccountScreen } from './AccountScreen';
import { SignInScreen } from './SignInScreen';

export type AccountRouteParams = { Account: undefined; SignIn: undefined };

export const accountRoutes: RouteDefinitions<AccountRouteParams> = {
  Account: { getComponent: () => AccountScreen, link: 'account' },
  SignIn: { getComponent: () => SignInScreen, link: 'sign-in' },
};
