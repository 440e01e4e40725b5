import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addScript, languageFiles } from './web-files';

/** Fetches the language and Browse's data beside the app's code, not after it has run. */
const headStart = (files: Record<string, string>) => `if (!navigator.serviceWorker?.controller) {
  const files = ${JSON.stringify(files)};
  const preload = (link) => document.head.append(Object.assign(document.createElement('link'), { rel: 'preload' }, link));
  const wanted = [localStorage.language?.slice(1, -1), ...navigator.languages.map((tag) => tag.split('-')[0]), 'en'];
  preload({ as: 'script', href: files[wanted.find((code) => files[code])] });
  if (location.pathname === '/' && !localStorage.owner)
    for (const href of ['/kitchens', '/areas']) preload({ as: 'fetch', crossOrigin: 'anonymous', href });
}`;

/**
 * Expo loads the code that on-demand screens share before the first screen, which needs none of
 * it. This leaves only its address, for src/platform/shared-code.web.ts, and adds the head start.
 */
export async function tuneFirstVisit(folder: string): Promise<void> {
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  const tag = /<script src="([^"]*\/__common-\w+\.js)" defer><\/script>/;
  const shared = tag.exec(html)?.[1];
  if (!shared) throw new Error(`Expo's shared script is not in ${page}`);
  const early = await addScript(folder, 'head-start', headStart(await languageFiles(folder)));
  const head = `<meta name="shared-code" content="${shared}" /><script src="${early}" async></script>`;
  await writeFile(page, html.replace(tag, '').replace('</head>', `${head}</head>`));
}
