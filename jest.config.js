import postgres from './server/test/postgres.cjs';

// Not India's zone, so that a date taken from the machine shows up as wrong.
process.env.TZ = 'America/Los_Angeles';

const project = (displayName, folder, options = {}) => ({
  displayName,
  roots: [`<rootDir>/${folder}`],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship as ES modules only, which jest 29 cannot load untransformed.
  transformIgnorePatterns: [
    'node_modules/(?!(cookie|content-disposition|p-limit|yocto-queue|jose|uuid)/)',
  ],
  ...options,
});

const projects = [
  project('core', 'core'),
  project('sqlite', 'server', { testPathIgnorePatterns: ['\\.postgres\\.test'] }),
];

if (postgres.hasPostgres()) {
  projects.push(
    project('postgres', 'server', {
      globalSetup: '<rootDir>/server/test/postgres-setup.cjs',
      globals: { onPostgres: true },
      testPathIgnorePatterns: ['\\.sqlite\\.test'],
    }),
  );
} else {
  console.warn('PostgreSQL is not installed, so the server is tested on SQLite alone.');
}

export default { projects, testTimeout: 120_000 };
