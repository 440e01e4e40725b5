import type { Route, TabRoute } from '../../components/routes';

declare module '../../components/routes' {
  interface Screens {
    Manage: undefined;
  }
}

export const listingTab: TabRoute = {
  name: 'ListKitchen',
  path: 'list',
  load: async () => (await import('./list-kitchen-screen')).ListKitchenScreen,
};

export const listingScreens: Route[] = [
  {
    name: 'Manage',
    path: 'manage',
    load: async () => (await import('./manage-screen')).ManageScreen,
  },
];
