import { useWaitingCount } from '../../api/cook-requests';
import type { Route, TabRoute } from '../../components/routes';

declare module '../../components/routes' {
  interface Screens {
    Customer: { id: string };
    PasteRegulars: undefined;
  }
}

export const cookTab: TabRoute = {
  name: 'MyKitchen',
  path: 'my-kitchen/:section?',
  access: 'owner',
  useBadge: useWaitingCount,
  load: async () => (await import('./my-kitchen-screen')).MyKitchenScreen,
};

export const cookScreens: Route[] = [
  {
    name: 'Customer',
    path: 'my-kitchen/customers/:id',
    access: 'owner',
    load: async () => (await import('./customer-screen')).CustomerScreen,
  },
  {
    name: 'PasteRegulars',
    path: 'my-kitchen/paste',
    access: 'owner',
    load: async () => (await import('./paste-screen')).PasteScreen,
  },
];
