import type { Route, TabRoute } from '../../components/routes';

export const cookTab: TabRoute = {
  name: 'MyKitchen',
  path: 'my-kitchen/:section?',
  access: 'owner',
  load: async () => (await import('./my-kitchen-screen')).MyKitchenScreen,
};

export const cookScreens: Route[] = [];
