import { httpClient } from '../../test/http';
import { afterTest } from '../../test/jest';
import { cityOn } from '../../test/city';
import { startService } from '../../test/service';
import { seedDemo } from './seed';

test('the demo gives each role something to do, and a later start keeps it', async () => {
  const service = await startService({ mode: 'demo' });
  afterTest(service.stop);
  await seedDemo(service.ctx, false);
  const before = await service.ok('GET /kitchens');
  const { sample } = await seedDemo(service.ctx, false);
  expect(before.kitchens).toHaveLength(12);
  expect(await service.ok('GET /kitchens')).toEqual(before);
  expect(await service.ctx.db.selectFrom('outbox').selectAll().execute()).toEqual([]);

  const { reviewer, signIn } = await cityOn({ ...service, lastCode: () => '123456' });
  expect((await reviewer.ok('GET /review/queue')).listings).toMatchObject([
    { live: { name: 'Aai cha Dabba' } },
    { live: null },
  ]);
  expect((await reviewer.ok('GET /review/reports')).reports).toHaveLength(1);
  expect((await reviewer.ok('GET /review/areas')).suggestions).toHaveLength(1);

  const diner = await signIn(sample?.dinerPhone);
  const { requests } = await diner.ok('GET /requests');
  expect(requests).toMatchObject([{ status: 'accepted' }]);

  const { kitchenId, token } = await service.ok('POST /kitchens/manage', {
    phone: sample?.kitchenPhone,
    code: sample?.manageCode,
  });
  const owner = httpClient(service.url, token);
  const count = async (group: string) =>
    (await owner.ok(`GET /kitchens/${kitchenId}/requests?group=${group}`)).requests.length;
  expect([await count('waiting'), await count('running')]).toEqual([2, 16]);
});
