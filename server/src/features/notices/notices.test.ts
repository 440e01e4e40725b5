import { dateAt, timeAt } from '@tiffin/core';
import { newKitchen, outcome, templatesTo } from '../../../test/jest';
import { smsName } from './notices';

test('the cook hears of requests at most hourly, and not at night', async () => {
  const { city, kitchen } = await newKitchen();
  for (const time of ['11T10:00', '11T10:10', '11T10:20', '11T22:00', '12T03:00']) {
    city.clock.set(`2027-01-${time}`);
    await city.pendingRequest(await city.signIn(), kitchen);
  }
  const nudges = (await city.messagesTo(kitchen.phone)).filter(
    ({ template }) => template === 'new_request',
  );
  expect(nudges.map(({ notBefore }) => `${dateAt(notBefore)} ${timeAt(notBefore)}`)).toEqual([
    '2027-01-11 10:00',
    '2027-01-11 11:00',
    '2027-01-12 07:00',
  ]);
});

test('a spent notice budget stops neither a request nor a code', async () => {
  const { city, kitchen, diner } = await newKitchen({}, { env: { TIFFIN_NOTICES_PER_DAY: '1' } });
  await city.acceptedPlan(diner, kitchen);
  expect(await templatesTo(city, diner.phone)).toEqual([]);
  expect(await outcome((await city.signIn()).call('GET /me'))).toBe('200');
});

test.each([
  ['Win at https://example.com/x', 'Win at https example com x'],
  ['a'.repeat(29) + '🍛', 'a'.repeat(29)],
])('a name in a message has no link and 30 characters at most', (name, expected) =>
  expect(smsName(name)).toBe(expected),
);

test('each side is written to in the language that they chose', async () => {
  const { city, kitchen, diner } = await newKitchen({ language: 'mr' });
  await diner.ok('PATCH /me', { language: 'bn' });
  await city.acceptedPlan(diner, kitchen);
  const language = async ({ phone }) => (await city.messagesTo(phone)).at(-1).language;
  expect([await language(kitchen), await language(diner)]).toEqual(['mr', 'bn']);
});
