const project = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These ship as ES modules only, which jest 29 cannot load untransformed.
  transformIgnorePatterns: [
    'node_modules/(?!(cookie|content-disposition|kysely|p-limit|yocto-queue|jose|uuid)/)',
  ],
});

export default { projects: ['core', 'server'].map(project), testTimeout: 60_000 };
