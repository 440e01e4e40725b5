// Builds the web app into a folder: tsx app/scripts/export-web.ts OUT_DIR
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportForWeb, inScratchFolder } from './expo';
import { tuneFirstVisit } from './first-visit';
import { writeServiceWorker } from './service-worker';
import { writeStill } from './still';

async function precompress(folder: string) {
  const names = await readdir(folder, { recursive: true });
  const texts = names.filter((name) => /\.(html|js|svg|webmanifest)$/.test(name));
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
  await tuneFirstVisit(folder);
  await writeServiceWorker(folder);
  await precompress(folder);
  await writeStill(folder);
  await rm(path.join(outDir, '_expo'), { recursive: true, force: true });
  await cp(folder, outDir, { recursive: true });
}

const [outDir] = process.argv.slice(2);
if (!outDir) throw new Error('Usage: export-web.ts OUT_DIR');
await inScratchFolder((folder) => exportWeb(folder, path.resolve(outDir)));
