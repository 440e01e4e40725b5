import type { Route } from '../../components/routes';

declare module '../../components/routes' {
  interface Screens {
    SignIn: { subscribeTo?: string } | undefined;
    Language: undefined;
    Privacy: undefined;
  }
}

export const accountScreens: Route[] = [
  {
    name: 'SignIn',
    path: 'sign-in',
    load: async () => (await import('./sign-in-screen')).SignInScreen,
  },
  {
    name: 'Language',
    path: 'language',
    load: async () => (await import('./language-screen')).LanguageScreen,
  },
  {
    name: 'Privacy',
    path: 'privacy',
    load: async () => (await import('./privacy-screen')).PrivacyScreen,
  },
];
