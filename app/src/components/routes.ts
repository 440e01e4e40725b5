import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useMemo, type ComponentType } from 'react';

/** The tabs, and the params of each. */
export interface Tabs {
  Browse: undefined;
  MyPlan: undefined;
  ListKitchen: undefined;
  MyKitchen: { section?: string } | undefined;
  Review: { section?: string } | undefined;
}

/** The screens that open above the tabs. Each feature adds its own, in its routes.ts. */
export interface Screens {
  NotFound: undefined;
}

export type Route<Name extends string = keyof Screens> = {
  name: Name;
  /** Its address, without the first slash. */
  path: string;
  /** Anyone else is asked to sign in instead. */
  access?: 'diner' | 'owner' | 'reviewer';
} & (
  | {
      /** Fetches the screen's code when it is first opened. */
      load: () => Promise<ComponentType>;
    }
  | {
      /** For the few screens that are part of the first visit. */
      screen: ComponentType;
    }
);

export type TabRoute = Route<keyof Tabs> & {
  /** A hook for the number on the tab. It runs while the tab is in the bar. */
  useBadge?: () => number;
};

/** A kitchen's page, which anyone can open. */
export const kitchenPath = (id: string): string => `/kitchen/${id}`;

type Args<Params> = undefined extends Params ? [params?: Params] : [params: Params];

export interface Go {
  to: <Name extends keyof Screens>(name: Name, ...params: Args<Screens[Name]>) => void;
  /** Takes this screen's place, so that Back skips it. */
  replace: <Name extends keyof Screens>(name: Name, ...params: Args<Screens[Name]>) => void;
  /** Closes every screen above the tabs. */
  tab: <Name extends keyof Tabs>(name: Name, ...params: Args<Tabs[Name]>) => void;
  back: () => void;
}

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to: (name, ...[params]) => navigation.dispatch(CommonActions.navigate(name, params)),
      replace: (name, ...[params]) => navigation.dispatch(StackActions.replace(name, params)),
      tab: (screen, ...[params]) =>
        navigation.dispatch(CommonActions.navigate('Tabs', { screen, params }, { pop: true })),
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}

type All = Tabs & Screens;

/** This screen's params. They can come from a typed address, so they are text and may be wrong. */
export function useParams<Name extends keyof All>(): RouteProp<
  { [Key in keyof All]: All[Key] },
  Name
>['params'] {
  return useRoute<RouteProp<{ [Key in keyof All]: All[Key] }, Name>>().params;
}
