import { minuteMs } from '@tiffin/core';
import { afterTest, newCity, newKitchen } from '../../test/jest';
import { eventually, startProvider } from '../../test/provider';
import { serviceStatus } from '../operations/status';
import { readSender } from './read-sender';
import { outboxWorker } from './worker';

async function outboxOf({ ctx }) {
  const provider = await startProvider();
  afterTest(provider.stop);
  const newWorker = () => outboxWorker(ctx, readSender(provider.env, undefined));
  // A new worker each time, as after a restart.
  async function drain() {
    const worker = newWorker();
    await worker.poll();
    await worker.settled();
  }
  const problems = async () =>
    (await serviceStatus(ctx)).filter(({ ok }) => !ok).map(({ text }) => text);
  return { provider, newWorker, drain, problems };
}

test('a message is retried with back-off under one id, until it is accepted', async () => {
  const city = await newCity();
  const { provider, drain, problems } = await outboxOf(city);
  provider.answer = () => [503, 'No route to 9000000001'];
  const tries = [];
  for (const seconds of [0, 14, 1, 29, 1]) {
    city.clock.advance(seconds * 1000);
    await drain();
    tries.push(provider.received.length);
  }
  expect(tries).toEqual([1, 1, 2, 2, 3]);
  expect(await problems()).toEqual([
    'Messages waiting: 1, of which stuck: 1 (last error: HTTP 503 No route to ##########)',
  ]);
  provider.answer = () => [200];
  city.clock.advance(minuteMs);
  await drain();
  expect([new Set(provider.messages().map(({ id }) => id)).size, await problems()]).toEqual([
    1,
    [],
  ]);
});

test('an expired message is never sent, and shows in the status', async () => {
  const city = await newCity();
  const { provider, drain, problems } = await outboxOf(city);
  city.clock.advance(5 * minuteMs);
  await drain();
  expect([provider.received, await problems()]).toEqual([
    [],
    ['Messages failed or expired in the last day: 1'],
  ]);
});

test('of several workers, one sends each message', async () => {
  const { city } = await newKitchen();
  const { provider, drain } = await outboxOf(city);
  await Promise.all([drain(), drain(), drain()]);
  expect(
    provider
      .messages()
      .map(({ template }) => template)
      .sort(),
  ).toEqual(['listing_approved', 'sign_in_code', 'sign_in_code']);
});

test('a notice that hangs holds up no code', async () => {
  const { city } = await newKitchen();
  const { provider, newWorker } = await outboxOf(city);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  provider.answer = ({ body }) => (body.includes('listing_approved') ? held : [200]);
  const worker = newWorker();
  await worker.poll();
  const { phone } = await city.signIn();
  await worker.poll();
  expect(await eventually(() => provider.messages().find(({ to }) => to === phone))).toMatchObject({
    template: 'sign_in_code',
  });
  release([200]);
  await worker.settled();
});
