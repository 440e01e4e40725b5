import { storage } from '../src/platform/storage';

const { phone } = globalThis;

test("a value far over Android's limit comes back whole, and a shorter one leaves no parts behind", async () => {
  // The odd first character puts a surrogate pair across the first cut.
  const long = `a${'🍛'.repeat(300_000)}${'दाल'.repeat(400_000)}`;
  await storage.setItem('city', long);
  expect((await storage.getItem('city')) === long).toBe(true);

  await Promise.all([storage.setItem('city', long), storage.setItem('city', 'short')]);
  expect(await storage.getItem('city')).toBe('short');
  await storage.removeItem('city');
  expect(phone.disk.size).toBe(0);
});
