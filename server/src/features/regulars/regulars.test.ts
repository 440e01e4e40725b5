import { newKitchen, outcome } from '../../../test/jest';

const list =
  'Name,Phone,Meals\nSample A,98765 00001,lunch\nSample B,,dinner\nSample A,9876500001,dinner';

async function kitchenWithList() {
  const { city, kitchen, diner } = await newKitchen();
  const at = `/kitchens/${kitchen.id}`;
  return {
    city,
    kitchen,
    diner,
    paste: (text, dryRun = false) => kitchen.call(`POST ${at}/regulars/import`, { text, dryRun }),
    running: async () => (await kitchen.ok(`GET ${at}/requests?group=running`)).requests,
    counts: async (date) =>
      (await kitchen.ok(`GET ${at}/sheet?date=${date}`)).meals.map(({ count }) => count),
  };
}

test('a preview or a bad row saves nothing, and pasting twice makes no duplicates', async () => {
  const { paste, running, counts } = await kitchenWithList();
  expect((await paste(list, true)).body.rows).toMatchObject([
    { name: 'Sample A', meals: ['lunch', 'dinner'] },
    { name: 'Sample B', phone: null },
  ]);
  expect((await paste(`${list}\nSample C,123,lunch`)).body).toMatchObject({
    problems: [{ line: 5, code: 'phone_invalid' }],
    added: 0,
  });
  expect(await running()).toEqual([]);
  const twice = await Promise.all([paste(list), paste(list.toUpperCase())]);
  expect(twice.map(({ body }) => body.added).sort()).toEqual([0, 2]);
  expect(await counts('2027-01-11')).toEqual([0, 1, 2]);
});

test('1,000 rows are saved and paged, and more are refused', async () => {
  const { kitchen, paste } = await kitchenWithList();
  const rows = (count) =>
    ['Name,Meals', ...Array.from({ length: count }, (_, index) => `Sample ${index},lunch`)].join(
      '\n',
    );
  expect(await outcome(paste(rows(1001)))).toBe('413 too_many_rows');
  expect((await paste(rows(1000))).body.added).toBe(1000);
  const names = new Set();
  for (let after = ''; after !== null;) {
    const page = await kitchen.ok(
      `GET /kitchens/${kitchen.id}/requests?group=running${after && `&after=${after}`}`,
    );
    for (const { name } of page.requests) names.add(name);
    after = page.next;
  }
  expect(names.size).toBe(1000);
});

test('other meals leave the past alone, a regular gets no SMS, and deleting erases all', async () => {
  const { city, kitchen, counts } = await kitchenWithList();
  const details = {
    name: 'Sample A',
    phone: '9876500001',
    areaId: city.areas[0].id,
    meals: ['lunch'],
  };
  const add = () => kitchen.call(`POST /kitchens/${kitchen.id}/regulars`, details);
  const { body: first } = await add();
  expect(await outcome(add())).toBe('409 duplicate_regular');
  city.clock.set('2027-01-13T12:00');
  const { id } = await kitchen.ok(`PUT /regulars/${first.id}`, { ...details, meals: ['dinner'] });
  expect([await counts('2027-01-12'), await counts('2027-01-13')]).toEqual([
    [0, 1, 0],
    [0, 0, 1],
  ]);
  await kitchen.ok(`POST /requests/${id}/end`, { lastDay: '2027-01-20' });
  expect(await city.messagesTo('+919876500001')).toEqual([]);
  await kitchen.ok(`DELETE /regulars/${id}`);
  expect([await counts('2027-01-12'), await counts('2027-01-13')]).toEqual([
    [0, 0, 0],
    [0, 0, 0],
  ]);
});

test("a diner's plan is not the cook's to erase", async () => {
  const { city, kitchen, diner } = await kitchenWithList();
  const { id } = await city.acceptedPlan(diner, kitchen);
  expect(await outcome(kitchen.call(`DELETE /regulars/${id}`))).toBe('404 not_found');
});
