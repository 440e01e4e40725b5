import type { Route, TabRoute } from '../../components/routes';

export const reviewTab: TabRoute = {
  name: 'Review',
  path: 'reviewer/:section?',
  access: 'reviewer',
  load: async () => (await import('./review-screen')).ReviewScreen,
};

export const reviewScreens: Route[] = [];
