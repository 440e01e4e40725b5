import { changesSince, lookAt, withDue } from './sheet-changes';

const people = (ids: string) => [...ids].map((requestId) => ({ requestId }));
const lunch = (due: string, skipped = '', closed = false) => [
  { meal: 'lunch' as const, closed, deliveries: people(due), skipped: people(skipped) },
];

test('tells those added, skipped and gone apart, even when the count is the same', () => {
  expect(changesSince(lookAt(lunch('abc', 'x')), lunch('ade', 'bx'))).toEqual([
    { meal: 'lunch', before: 3, now: 3, added: people('de'), skipped: people('b'), gone: 1 },
  ]);
});

test('the same people, her own skip and a closed meal are no news', () => {
  const look = lookAt(lunch('ab'));
  expect(changesSince(look, lunch('ba'))).toEqual([]);
  expect(changesSince(withDue(look, 'lunch', 'a', false), lunch('b', 'a'))).toEqual([]);
  expect(changesSince(look, lunch('', '', true))).toEqual([]);
});
