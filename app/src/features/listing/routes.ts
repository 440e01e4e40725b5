import type { Route, TabRoute } from '../../components/routes';

declare module '../../components/routes' {
  interface Screens {
    Manage: undefined;
    LostCode: undefined;
    EditListing: undefined;
    VerifyPhone: undefined;
    ShareKitchen: undefined;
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
  {
    name: 'LostCode',
    path: 'manage/lost-code',
    load: async () => (await import('./lost-code-screen')).LostCodeScreen,
  },
  {
    name: 'EditListing',
    path: 'my-kitchen/edit',
    access: 'owner',
    load: async () => (await import('./edit-listing-screen')).EditListingScreen,
  },
  {
    name: 'VerifyPhone',
    path: 'my-kitchen/verify',
    access: 'owner',
    load: async () => (await import('./verify-phone-screen')).VerifyPhoneScreen,
  },
  {
    name: 'ShareKitchen',
    path: 'my-kitchen/share',
    access: 'owner',
    load: async () => (await import('./share-kitchen-screen')).ShareKitchenScreen,
  },
];
