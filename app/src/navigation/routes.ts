import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type { Route, TabRoute } from '../components/routes';
import { accountScreens } from '../features/account/routes';
import { browseScreens, browseTab } from '../features/browse/routes';
import { cookScreens, cookTab } from '../features/cook/routes';
import { listingScreens, listingTab } from '../features/listing/routes';
import { planScreens, planTab } from '../features/plan/routes';
import { reviewScreens, reviewTab } from '../features/review/routes';
import { publicLink } from '../platform/address';
import { NotFoundScreen } from './not-found-screen';

export const tabs: TabRoute[] = [browseTab, planTab, listingTab, cookTab, reviewTab];

export const screens: Route[] = [
  ...browseScreens,
  ...accountScreens,
  ...planScreens,
  ...listingScreens,
  ...cookScreens,
  ...reviewScreens,
  { name: 'NotFound', path: '*', screen: NotFoundScreen },
];

const pathsOf = (routes: Route<string>[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['hometiffin://', publicLink('/')],
  // The tabs lie under any screen that a link opens, so Back always leads somewhere.
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  },
};
