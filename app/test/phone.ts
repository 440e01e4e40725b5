// Stand-ins for the phone's native parts. What they store outlasts a restart of the app.

const mockPhone = {
  disk: new Map<string, string>(),
  keychain: new Map<string, string>(),
  connected: true,
  asked: false,
  notifications: [] as string[],
};
Object.assign(globalThis, { phone: mockPhone });

jest.mock('@react-native-async-storage/async-storage', () => {
  const { disk } = mockPhone;
  const read = (key: string) => {
    const value = disk.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > 2_000_000) throw new Error('Row too big for Android');
    return value;
  };
  return {
    getItem: async (key: string) => read(key),
    multiGet: async (keys: string[]) => keys.map((key) => [key, read(key)]),
    multiSet: async (pairs: string[][]) =>
      pairs.forEach(([key, value]) => disk.set(key, Buffer.from(value).toString())),
    multiRemove: async (keys: string[]) => keys.forEach((key) => disk.delete(key)),
  };
});

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockPhone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => mockPhone.keychain.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(report: (state: object) => void) {
    report({ isConnected: mockPhone.connected });
    return () => undefined;
  },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => undefined,
  getPermissionsAsync: async () =>
    mockPhone.asked ? { status: 'granted', granted: true } : { status: 'undetermined' },
  requestPermissionsAsync: async () => (mockPhone.asked = true),
  scheduleNotificationAsync: async ({ content }: { content: { body: string } }) =>
    mockPhone.notifications.push(content.body),
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
