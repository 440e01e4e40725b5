// Without this, Expo replaces fetch with a stub that never answers.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/phone.ts'],
  // These ship as ES modules, which jest 29 cannot load untransformed.
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|react-navigation|expo)|standard-navigation|p-limit|yocto-queue)',
    '/node_modules/@react-native/babel-preset/',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: [require.resolve('expo/internal/babel-preset')],
        // Screens and languages load with import(), which jest runs only as require().
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 240_000 };
