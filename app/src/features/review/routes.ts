import type { Route, TabRoute } from '../../components/routes';

declare module '../../components/routes' {
  interface Screens {
    ReviewKitchen: { id: string };
  }
}

export const reviewTab: TabRoute = {
  name: 'Review',
  path: 'reviewer/:section?',
  access: 'reviewer',
  load: async () => (await import('./review-screen')).ReviewScreen,
};

export const reviewScreens: Route[] = [
  {
    name: 'ReviewKitchen',
    path: 'reviewer/kitchens/:id',
    access: 'reviewer',
    load: async () => (await import('./review-kitchen-screen')).ReviewKitchenScreen,
  },
];
