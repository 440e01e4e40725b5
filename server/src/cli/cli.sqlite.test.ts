import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { cityServedBy, tiffinCommand } from '../../test/command';
import { goLive } from '../../test/go-live';
import { afterTest, outcome } from '../../test/jest';
import { eventually, startProvider } from '../../test/provider';
import { freshStorage } from '../../test/service';

async function newFolder(env = {}) {
  const storage = await freshStorage();
  afterTest(() => rmSync(storage.TIFFIN_DATA_DIR, { recursive: true }));
  return {
    tiffin: tiffinCommand({ ...storage, ...env }),
    path: (name) => join(storage.TIFFIN_DATA_DIR, name),
  };
}

const refusal = (pattern) => ({ code: 1, output: expect.stringMatching(pattern) });

test('an operator goes live, and a backup from the middle restores', () =>
  expect(goLive()).resolves.toBeUndefined());

test.each([
  [{}, /TIFFIN_SMS must be one of[^]*TIFFIN_SMS_WEBHOOK_URL/],
  [{ TIFFIN_SMS: 'twilio' }, /TIFFIN_TWILIO_ACCOUNT_SID must be set/],
  [{ PORT: 'eighty' }, /PORT must be a whole number from 0 to 65535/],
  [{ TIFFIN_TRUST_PROXY: 'true' }, /TIFFIN_TRUST_PROXY must be comma-separated IP addresses/],
])('serve refuses to start with %j', async (env, message) => {
  expect(await (await newFolder(env)).tiffin.run('serve')).toEqual(refusal(message));
});

test('the demo prints a working kitchen at each start, and stays a demo', async () => {
  const { tiffin } = await newFolder({
    TIFFIN_SMS: 'webhook',
    TIFFIN_SMS_WEBHOOK_URL: 'http://127.0.0.1:9',
    TIFFIN_SMS_WEBHOOK_SECRET: 's',
  });
  for (let start = 0; start < 2; start += 1) {
    const demo = await tiffin.serve(['demo']);
    afterTest(demo.stop);
    const [, phone, code] = await eventually(() =>
      /(\d{10}), manage code (\w{8})/.exec(demo.output()),
    );
    expect(await outcome(demo.call('POST /kitchens/manage', { phone, code }))).toBe('200');
    expect((await demo.ok('GET /kitchens')).kitchens).toHaveLength(12);
    await demo.stop();
  }
  expect(await tiffin.run('serve')).toEqual(refusal(/demo database/));
});

test('reviewers and areas are read as typed, with honest exit codes', async () => {
  const { tiffin } = await newFolder();
  await tiffin.run('reviewer', 'add', '098765 00001');
  expect(await tiffin.run('reviewer', 'list')).toEqual({ code: 0, output: '+919876500001\n' });
  expect(await tiffin.run('reviewer', 'remove', '9876500002')).toEqual(refusal(/not a reviewer/));
  expect(await tiffin.run('reviewer', 'add', '12345')).toEqual(refusal(/10-digit/));
  await tiffin.run('area', 'add', 'Old Town');
  expect(await tiffin.run('area', 'add', 'OLD TOWN')).toEqual(refusal(/already an area/));
});

test('restore checks first and keeps what it replaces, and a newer database is refused', async () => {
  const { tiffin, path } = await newFolder();
  await tiffin.run('area', 'add', 'Old Town');
  await tiffin.run('backup', path('good.db'));
  expect(await tiffin.run('backup', path('good.db'))).toEqual(refusal(/exists already/));
  writeFileSync(path('cut.db'), readFileSync(path('good.db')).subarray(0, 50_000));
  expect(await tiffin.run('restore', path('cut.db'))).toEqual(refusal(/not a whole tiffin backup/));

  new Sqlite(path('tiffin.db'))
    .exec(`insert into kysely_migration values ('999-later', '')`)
    .close();
  expect(await tiffin.run('reviewer', 'list')).toEqual(refusal(/newer version/));
  expect((await tiffin.run('restore', path('good.db'))).code).toBe(0);
  expect(
    readdirSync(path(readdirSync(path('.')).find((name) => name.startsWith('replaced-')))),
  ).toEqual(['keys.json', 'tiffin.db']);
  expect(await tiffin.run('area', 'add', 'Old Town')).toEqual(refusal(/already an area/));
});

test('a running server takes up replaced keys, and lost keys can be replaced', async () => {
  const provider = await startProvider();
  afterTest(provider.stop);
  const { tiffin, path } = await newFolder(provider.env);
  await tiffin.setUp();
  const server = await tiffin.serve();
  afterTest(server.stop);
  const city = await cityServedBy(server, provider);
  const keyId = async () => (await city.ok('GET /.well-known/jwks.json')).keys[0].kid;
  const leaked = await keyId();
  await tiffin.run('keys', 'replace');
  expect(await outcome(city.reviewer.call('GET /me'))).toBe('401 unauthenticated');
  await eventually(async () => (await keyId()) !== leaked);
  expect(await outcome((await city.signIn()).call('GET /me'))).toBe('200');

  await server.stop();
  rmSync(path('keys.json'));
  expect(await tiffin.run('serve')).toEqual(refusal(/other keys/));
  await tiffin.run('keys', 'replace');
  expect((await tiffin.run('sms', 'test', '9876500001')).code).toBe(0);
  expect((await tiffin.run('reviewer', 'list')).code).toBe(0);
});
