import { dayMs, hourMs } from '@tiffin/core';
import { newCity } from '../../test/jest';
import { dailyBackups } from './backup-names';
import { backup } from './backups';
import { backUpIfDue } from './daily-backup';
import { serviceStatus } from './status';

test('one backup a day is taken and the oldest pruned, and a missed one shows', async () => {
  const { ctx, clock } = await newCity({ env: { TIFFIN_BACKUPS_KEPT: '2' } });
  const start = clock.now();
  for (let turn = 0; turn < 6; turn += 1) {
    await backUpIfDue(ctx, async (file) => backup(ctx.settings, file));
    clock.advance(12 * hourMs);
  }
  expect(dailyBackups(ctx.settings).map(({ at }) => (at - start) / dayMs)).toEqual([2, 1]);
  expect((await serviceStatus(ctx)).at(-1).ok).toBe(true);
  clock.advance(dayMs);
  expect((await serviceStatus(ctx)).at(-1).ok).toBe(false);
});
