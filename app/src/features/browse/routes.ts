import type { Route, TabRoute } from '../../components/routes';
import { BrowseScreen } from './browse-screen';

declare module '../../components/routes' {
  interface Screens {
    Kitchen: { id: string };
  }
}

export const browseTab: TabRoute = {
  name: 'Browse',
  path: '',
  screen: BrowseScreen,
};

export const browseScreens: Route[] = [
  {
    name: 'Kitchen',
    path: 'kitchen/:id',
    load: async () => (await import('./kitchen-screen')).KitchenScreen,
  },
];
