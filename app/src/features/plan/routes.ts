import type { Route, TabRoute } from '../../components/routes';

declare module '../../components/routes' {
  interface Screens {
    Subscribe: { id: string };
    Plan: { id: string };
  }
}

export const planTab: TabRoute = {
  name: 'MyPlan',
  path: 'my-plan',
  load: async () => (await import('./my-plan-screen')).MyPlanScreen,
};

export const planScreens: Route[] = [
  {
    name: 'Subscribe',
    path: 'kitchen/:id/subscribe',
    access: 'diner',
    load: async () => (await import('./subscribe-screen')).SubscribeScreen,
  },
  {
    name: 'Plan',
    path: 'my-plan/:id',
    access: 'diner',
    load: async () => (await import('./plan-screen')).PlanScreen,
  },
];
