// Builds dist/tiffin.js and dist/web, each only if its sources have changed.
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

// Used only on paths that the server never takes. Left empty, they cost a start nothing.
const neverUsed = [
  'glob',
  'pg-native',
  '@fastify/ajv-compiler',
  '@fastify/fast-json-stringify-compiler',
  'light-my-request',
];

const filesIn = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => name !== 'node_modules' && !name.startsWith('.'))
        .flatMap((name) => filesIn(join(path, name)))
    : [path];

const run = (...args: string[]): unknown =>
  execFileSync(process.execPath, args, { stdio: ['ignore', 2, 2] });

async function step(
  name: string,
  output: string,
  sources: string[],
  make: () => unknown,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...sources, 'core', 'package-lock.json', 'scripts/build.ts'].flatMap(filesIn))
    hash.update(file).update(readFileSync(file));
  const stamp = `.cache/${name}-${hash.digest('hex')}`;
  if (existsSync(stamp) && existsSync(output)) return;

  // On standard error, so that the output of `npm pack` stays the tarball's name.
  console.error(`Building the ${name}…`);
  mkdirSync('.cache', { recursive: true });
  for (const old of readdirSync('.cache').filter((file) => file.startsWith(name)))
    rmSync(join('.cache', old));
  await make();
  writeFileSync(stamp, '');
}

await step('server', 'dist/tiffin.js', ['server/src'], async () => {
  // Fails on a language that lacks a key.
  run('node_modules/typescript/bin/tsc', '-p', 'core');
  rmSync('dist/parts', { recursive: true, force: true });
  await build({
    entryPoints: { tiffin: 'server/src/cli/main.ts' },
    outdir: 'dist',
    // What is imported on demand, such as PostgreSQL's driver, costs a start nothing.
    splitting: true,
    chunkNames: 'parts/[name]-[hash]',
    bundle: true,
    minifyWhitespace: true,
    minifySyntax: true,
    lineLimit: 200,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3'],
    alias: Object.fromEntries(neverUsed.map((name) => [name, 'data:text/javascript,'])),
    // The bundled CommonJS packages expect `require`.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
});

await step('web app', 'dist/web/index.html', ['app'], () =>
  run('--import', 'tsx', 'app/scripts/export-web.ts', 'dist/web'),
);
