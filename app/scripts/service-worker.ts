import path from 'node:path';
import { languages } from '@tiffin/core/locales/languages';
import { generateSW } from 'workbox-build';

/** The app's own addresses. Everything else, the API included, goes to the network untouched. */
const pages =
  /^\/((kitchen|my-plan|my-kitchen|list|manage|reviewer|sign-in|language|privacy)(\/[^?]*)?)?(\?.*)?$/;

/**
 * Stores every screen, so that any of them opens offline. A new deployment waits until a page asks
 * for it (see src/platform/offline-copy.web.ts), so an open page keeps the files of its own build.
 */
export async function writeServiceWorker(folder: string): Promise<void> {
  // English is the last resort. Another language is stored once it has been used.
  const others = languages.filter((language): boolean => language !== 'en');
  await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['index.html', 'icon.svg', '_expo/**/*.js'],
    globIgnores: others.map((language) => `_expo/**/${language}-*.js`),
    dontCacheBustURLsMatching: /^_expo\//,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [pages],
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: 'CacheFirst',
        options: { cacheName: 'languages', expiration: { maxEntries: 8 } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
