import path from 'node:path';
import { build, type Plugin } from 'esbuild';
import { appDir } from './expo';

const twins = ['.still', '.web', ''].flatMap((twin) =>
  ['.tsx', '.ts', '.js'].map((extension) => twin + extension),
);

const withoutLazyScreens: Plugin = {
  name: 'without-lazy-screens',
  setup: (bundler) =>
    bundler.onResolve({ filter: /-screen$/ }, ({ kind }) => ({
      external: kind === 'dynamic-import',
    })),
};

/** Bundles the app for Node, so that the server can draw a first screen with the app's own code. */
export async function writeStill(folder: string): Promise<void> {
  await build({
    entryPoints: [path.join(appDir, 'src/still.tsx')],
    outfile: path.join(folder, 'still.cjs'),
    bundle: true,
    minify: true,
    platform: 'node',
    mainFields: ['module', 'main'],
    resolveExtensions: twins,
    alias: { 'react-native': 'react-native-web' },
    plugins: [withoutLazyScreens],
    loader: { '.png': 'empty' },
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  });
}
