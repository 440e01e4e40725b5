import { rmSync } from 'node:fs';
import type { TestContext } from 'node:test';
import { openDatabase } from '../../src/db/database';
import { cityServedBy, tiffinCommand } from '../command';
import postgres from '../postgres.cjs';
import { startProvider } from '../provider';
import { freshStorage } from '../service';

/** The built command in production mode, on SQLite or on `cluster`. All of it stops with the test. */
export async function setStage(t: TestContext, cluster, { processes = 1, env = {} } = {}) {
  const provider = await startProvider();
  const { TIFFIN_DATA_DIR: dataDir } = await freshStorage();
  const databaseUrl = cluster && (await postgres.createDatabase(cluster.url));
  const tiffin = tiffinCommand({
    ...provider.env,
    TIFFIN_DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    TIFFIN_WRITES_PER_MINUTE: '10000000',
    ...env,
  });
  // Started together on an empty database, so they also race to migrate it.
  const servers = await Promise.all(Array.from({ length: processes }, () => tiffin.serve()));
  const db = await openDatabase({ dataDir, databaseUrl });
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await db.destroy();
    provider.stop();
    rmSync(dataDir, { recursive: true, force: true });
  });
  await tiffin.setUp();
  return { tiffin, servers, provider, db, dataDir, city: await cityServedBy(servers[0], provider) };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;
