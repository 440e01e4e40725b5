// Redraws the icons from the tiffin drawing: tsx app/scripts/draw-icons.ts /path/to/chromium
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { drawings } from '../src/ui/drawing-paths';

const ground = '#B4430F';
const fills = { surface: 'none', accent: '#FFFFFF', pendingTint: '#FFC894' };

/** The margin keeps the drawing inside whatever shape a launcher cuts. */
function svg(margin: number, corner?: number) {
  const side = 96 + 2 * margin;
  const back =
    corner === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${corner}" fill="${ground}"/>`;
  const shapes = drawings.tiffin.map(
    ([d, fill]) => `<path d="${d}" fill="${fills[fill ?? 'surface']}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${back}<g transform="translate(${margin} ${margin})" stroke="#FFFFFF" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round">${shapes.join('')}</g></svg>\n`;
}

async function drawIcons(executablePath: string | undefined) {
  const inApp = (file: string) => path.join(import.meta.dirname, '..', file);
  await writeFile(inApp('public/icon.svg'), svg(0, 20));
  const browser = await chromium.launch({ executablePath });
  for (const [file, side, picture] of [
    ['assets/icon.png', 1024, svg(8, 0)],
    ['assets/mark.png', 1024, svg(28)],
    ['public/icon-192.png', 192, svg(8, 0)],
    ['public/icon-512.png', 512, svg(14, 0)],
  ] as const) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`<body style="margin:0">${picture}</body>`);
    await page.screenshot({ path: inApp(file), omitBackground: true });
  }
  await browser.close();
}

await drawIcons(process.argv[2]);
