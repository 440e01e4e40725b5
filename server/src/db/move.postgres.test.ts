import { rmSync } from 'node:fs';
import { tiffinCommand } from '../../test/command';
import { httpClient } from '../../test/http';
import { afterTest } from '../../test/jest';
import { freshStorage } from '../../test/service';

test('a moved service gives the same answers to the same tokens, and moves only once', async () => {
  const storage = await freshStorage();
  afterTest(() => rmSync(storage.TIFFIN_DATA_DIR, { recursive: true }));
  const tiffin = tiffinCommand(storage);
  const before = await tiffin.serve(['demo'], { DATABASE_URL: '' });
  afterTest(before.stop);
  const { token } = await before.ok('POST /auth/verify', { phone: '9000000011', code: '123456' });
  const plans = ({ url }) => httpClient(url, token).ok('GET /requests');
  const expected = await plans(before);
  expect(expected.requests).toHaveLength(1);
  expect((await tiffin.run('move')).output).toMatch(/running/);
  await before.stop();

  expect(await tiffin.run('move')).toEqual({
    code: 0,
    output: expect.stringMatching(/kitchens: 13 rows[^]*verified/),
  });
  const after = await tiffin.serve(['demo']);
  afterTest(after.stop);
  expect(await plans(after)).toEqual(expected);
  expect((await tiffin.run('move')).output).toMatch(/already holds a service/);
  expect((await tiffin.run('backup', 'unused.db')).output).toMatch(/pg_dump/);
});
