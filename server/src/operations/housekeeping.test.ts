import { newKitchen } from '../../test/jest';
import { keepHouse } from './housekeeping';

test('what has expired goes, and address notes 90 days after a request closes', async () => {
  const { city, kitchen, diner } = await newKitchen();
  const { db } = city.ctx;
  const { id } = await city.pendingRequest(diner, kitchen);
  await diner.ok(`POST /requests/${id}/cancel`);
  await city.acceptedPlan(diner, kitchen);
  await city.ok('POST /auth/start', { phone: diner.phone });
  await db.updateTable('outbox').set({ status: 'sent', finishedAt: city.clock.now() }).execute();

  async function keptOn(time) {
    city.clock.set(time);
    await keepHouse(city.ctx);
    const kept = [];
    for (const table of ['codes', 'sessions', 'ownerSessions', 'attempts', 'outbox']) {
      if (await db.selectFrom(table).selectAll().executeTakeFirst()) kept.push(table);
    }
    const requests = await db
      .selectFrom('requests')
      .selectAll()
      .where('addressNotes', '!=', '')
      .orderBy('id')
      .execute();
    return [...kept, ...requests.map(({ status }) => status)].join(' ');
  }
  expect(await keptOn('2027-01-11T08:01')).toBe(
    'codes sessions ownerSessions attempts outbox cancelled accepted',
  );
  expect(await keptOn('2027-04-10T08:00')).toBe('sessions ownerSessions cancelled accepted');
  expect(await keptOn('2027-04-11T08:00')).toBe('accepted');
});
