import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { backUpIfDue } from '../operations/daily-backup';
import { readSender } from '../sms/read-sender';
import { settingsFor, withContext } from './environment';
import { runServer } from './run-server';

// In a process of its own, because copying and checking a database would stop the event loop.
const backUpApart = (file: string): Promise<unknown> =>
  promisify(execFile)(process.execPath, [
    ...process.execArgv,
    ...process.argv.slice(1, 2),
    'backup',
    file,
  ]);

export function serve(): Promise<void> {
  const settings = settingsFor('production');
  const send = readSender(process.env, settings.publicUrl);
  return withContext(settings, (ctx) =>
    runServer(ctx, {
      send,
      onListening: (url) => ctx.log.info({ url }, 'serving'),
      hourly: () => backUpIfDue(ctx, backUpApart),
    }),
  );
}
