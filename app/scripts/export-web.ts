// Builds the web app into a folder: tsx app/scripts/export-web.ts OUT_DIR
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportForWeb, inScratchFolder } from './expo';
import { writeServiceWorker } from './service-worker';

/**
 * Expo loads the code that on-demand screens share before the first screen, which needs none of
 * it. This leaves only its address, for src/platform/shared-code.web.ts.
 */
async function deferSharedCode(page: string) {
  const tag = /<script src="([^"]*\/__common-\w+\.js)" defer><\/script>/;
  const html = await readFile(page, 'utf8');
  const address = tag.exec(html)?.[1];
  if (!address) throw new Error(`Expo's shared script is not in ${page}`);
  const meta = `<meta name="shared-code" content="${address}" />`;
  await writeFile(page, html.replace(tag, '').replace('</head>', `${meta}</head>`));
}

async function precompress(folder: string) {
  const names = await readdir(folder, { recursive: true });
  const texts = names.filter((name) => /\.(js|svg|webmanifest)$/.test(name));
  await Promise.all(
    texts.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}

async function exportWeb(folder: string, outDir: string) {
  exportForWeb(folder);
  await rm(path.join(folder, 'metadata.json'));
  await deferSharedCode(path.join(folder, 'index.html'));
  await writeServiceWorker(folder);
  await precompress(folder);
  await rm(path.join(outDir, '_expo'), { recursive: true, force: true });
  await cp(folder, outDir, { recursive: true });
}

const [outDir] = process.argv.slice(2);
if (!outDir) throw new Error('Usage: export-web.ts OUT_DIR');
void inScratchFolder((folder) => exportWeb(folder, path.resolve(outDir)));
