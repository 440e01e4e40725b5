import path from 'node:path';
import { generateSW } from 'workbox-build';
import { addScript, languageFiles } from './web-files';

/** The app's own addresses. Everything else, the API included, goes to the network untouched. */
const pages =
  /^\/((kitchen|my-plan|my-kitchen|list|manage|reviewer|sign-in|language|privacy)(\/[^?]*)?)?(\?.*)?$/;

/** Has a new build fetch its own copy of each language that was stored for the last one. */
const languageKeeper = (files: string[]) => `addEventListener('install', (event) => event.waitUntil(
  caches.open('languages').then(async (cache) => {
    const stored = (await cache.keys()).map(({ url }) => new URL(url).pathname);
    const stem = (file) => file.replace(/\\w+\\.js$/, '');
    await cache.addAll(${JSON.stringify(files)}.filter((file) => stored.some((old) => stem(old) === stem(file))));
    for (const old of stored.slice(0, -8)) await cache.delete(old);
  })
));`;

/**
 * Stores every screen, so that any of them opens offline. A new deployment waits until a page asks
 * for it (see src/platform/offline-copy.web.ts), so an open page keeps the files of its own build.
 */
export async function writeServiceWorker(folder: string): Promise<void> {
  // English is the last resort. Another language is stored once it has been used.
  const { en, ...others } = await languageFiles(folder);
  const keeper = await addScript(folder, 'keep-languages', languageKeeper(Object.values(others)));

  await generateSW({
    importScripts: [keeper],
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['index.html', 'icon.svg', '_expo/**/*.js'],
    globIgnores: [...Object.values(others), keeper].map((address) => address.slice(1)),
    dontCacheBustURLsMatching: /^_expo\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [pages],
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: 'CacheFirst',
        options: { cacheName: 'languages' },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
