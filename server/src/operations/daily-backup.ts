import { dayMs } from '@tiffin/core';
import { rmSync } from 'node:fs';
import type { Context } from '../context';
import { backupFile, dailyBackups } from './backup-names';

/** Takes a backup when the last is a day old, and only then prunes the oldest. */
export async function backUpIfDue(
  { settings, now, log }: Context,
  take: (file: string) => Promise<unknown>,
): Promise<void> {
  if (settings.databaseUrl || now() - (dailyBackups(settings)[0]?.at ?? 0) < dayMs) return;
  await take(backupFile(settings, 'daily', now()));
  for (const { file } of dailyBackups(settings).slice(settings.backupsKept)) rmSync(file);
  log.info('daily backup taken');
}
