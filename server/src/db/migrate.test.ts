import { sql } from 'kysely';
import { newCity } from '../../test/jest';
import { migrate } from './migrate';
import * as initial from './migrations/001-initial';

test('an upgrade is preceded by its backup, and a failed one changes nothing', async () => {
  const { db } = (await newCity()).ctx;
  const steps = [];
  async function up(trx) {
    steps.push('upgrade');
    await sql`create table half (id text)`.execute(trx);
    throw new Error('Interrupted');
  }
  await expect(
    migrate(db, () => steps.push('backup'), { '001-initial': initial, '002-next': { up } }),
  ).rejects.toThrow('Interrupted');
  await migrate(db, () => steps.push('needless backup'));
  expect(steps).toEqual(['backup', 'upgrade']);
  expect((await db.introspection.getTables()).map(({ name }) => name)).not.toContain('half');
});
