import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';

const stamp = (now: number): string => new Date(now).toISOString().replaceAll(':', '_');

/** Where a restore keeps what it replaces. */
export const replacedFolder = (settings: Settings, now: number): string =>
  join(settings.dataDir, `replaced-${stamp(now)}`);

const folder = (settings: Settings): string => join(settings.dataDir, 'backups');

export const backupFile = (
  settings: Settings,
  kind: 'daily' | 'before-migration',
  now: number,
): string => join(folder(settings), `${kind}-${stamp(now)}.db`);

/** Newest first. */
export function dailyBackups(settings: Settings): { file: string; at: number }[] {
  const names = existsSync(folder(settings)) ? readdirSync(folder(settings)) : [];
  return names
    .sort()
    .reverse()
    .flatMap((name) => {
      const time = /^daily-(.+Z)\.db$/.exec(name)?.[1];
      return time
        ? [{ file: join(folder(settings), name), at: Date.parse(time.replaceAll('_', ':')) }]
        : [];
    });
}
