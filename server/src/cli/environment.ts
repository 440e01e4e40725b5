import { fileURLToPath } from 'node:url';
import type { Context } from '../context';
import type { Mode } from '../db/tables';
import { createLog } from '../log';
import { openContext, type Leniency } from '../open-context';
import { readSettings, type Settings } from '../settings';

/** The build puts the web app beside the command. */
export const settingsFor = (mode: Mode, folder?: string): Settings =>
  readSettings(
    mode,
    { TIFFIN_WEB_DIR: fileURLToPath(new URL('web', import.meta.url)), ...process.env },
    folder,
  );

export async function withContext(
  settings: Settings,
  work: (ctx: Context) => Promise<void>,
  leniency?: Leniency,
): Promise<void> {
  const ctx = await openContext(
    { settings, now: Date.now, log: createLog(settings.logLevel) },
    leniency,
  );
  try {
    await work(ctx);
  } finally {
    await ctx.db.destroy();
  }
}

export const operatorSettings = (): Settings => settingsFor('production');

/** An operator's command works on a database of either mode, and while its server runs. */
export const operate = (work: (ctx: Context) => Promise<void>): Promise<void> =>
  withContext(operatorSettings(), work, { anyMode: true });
