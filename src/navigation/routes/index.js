import { accountRoutes } from './accountRoutes';
import { formFillRoutes } from './formFillRoutes';
import { homeRoutes } from './homeRoutes';
import { liveRoutes } from './liveRoutes';
import { locationRoutes } from './locationRoutes';
import { mediaRoutes } from './mediaRoutes';
import { reviewRoutes } from './reviewRoutes';
import { swissRoutes } from './swissRoutes';

const ROUTES = [
  ...homeRoutes,
  ...accountRoutes,
  ...formFillRoutes,
  ...liveRoutes,
  ...locationRoutes,
  ...mediaRoutes,
  ...reviewRoutes,
  ...swissRoutes,
];
const SIGNED_IN_ROUTE_NAMES = ['FormList', 'Sent', 'SentResponse', 'Settings'];
const SIGNED_OUT_ROUTE_NAMES = ['Welcome', 'InstanceEntry', 'SignIn'];

/** The navigation state that each account status starts with. */
export const INITIAL_STATES = {
  signedIn: { routes: [{ name: 'FormList' }] },
  expired: { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] },
  signedOut: { routes: [{ name: 'Welcome' }] },
};

/** Returns the routes that are reachable with `accountStatus`. */
export function getRoutes(accountStatus) {
  const hiddenNames = accountStatus === 'signedIn' ? SIGNED_OUT_ROUTE_NAMES : SIGNED_IN_ROUTE_NAMES;
  return ROUTES.filter(route => !hiddenNames.includes(route.name));
}
