import { bn } from '@tiffin/core/locales/bn';
import { en } from '@tiffin/core/locales/en';
import { hi } from '@tiffin/core/locales/hi';
import { newKitchen } from '../../test/jest';

const withWeb = (listing = {}) => newKitchen(listing, { env: { TIFFIN_WEB_DIR: 'dist/web' } });

test("a kitchen's link has a preview in which its name stays text", async () => {
  const { city, kitchen } = await withWeb({ name: '$& "Rasoi" </title><script>' });
  const { body, headers } = await city.call(`GET /kitchen/${kitchen.id}`);
  expect(body).toContain(
    '<title>$&amp; &quot;Rasoi&quot; &lt;/title&gt;&lt;script&gt; · Home Tiffin</title>',
  );
  expect(body).toContain(
    '<meta property="og:description" content="Veg · from ₹3,000/month · College Road" />',
  );
  expect(body).not.toContain('</title><script>');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, { paused: true });
  expect(await city.ok(`GET /kitchen/${kitchen.id}`)).not.toContain('Rasoi');
});

test("the first page is drawn in each visitor's language, and is never stale", async () => {
  const { city, kitchen } = await withWeb();
  const pageIn = async (language) =>
    (await city.call('GET /', undefined, { 'accept-language': language })).body;
  const pages = await Promise.all(['hi-IN', 'fr, bn;q=0.8, en;q=0.5', 'ta'].map(pageIn));
  for (const [index, { browse }] of [hi, bn, en].entries())
    expect(pages[index]).toMatch(new RegExp(`${browse.search}.*Sample Rasoi.*₹3,000`));
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, { paused: true });
  expect(await pageIn('en')).not.toContain('Sample Rasoi');
});

test('past ten stills in a second, a page keeps its preview and gets its still later', async () => {
  const { city, kitchen } = await withWeb();
  const open = async ({ id }, language) =>
    (await city.call(`GET /kitchen/${id}`, undefined, { 'accept-language': language })).body;
  const pages = [];
  for (const each of [await city.listedKitchen(), await city.listedKitchen(), kitchen])
    for (const language of ['en', 'hi', 'mr', 'bn']) pages.push(await open(each, language));
  expect(pages.filter((page) => page.includes('<still-page'))).toHaveLength(10);
  expect(pages.filter((page) => page.includes('og:title'))).toHaveLength(12);
  city.clock.advance(1000);
  expect(await open(kitchen, 'bn')).toContain('<still-page lang="bn"');
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['br;q=0, GZIP', 'gzip'],
  ['identity', null],
])('a client that accepts "%s" gets %s', async (accepted, encoding) => {
  const { city } = await withWeb();
  const { headers, body } = await city.call('GET /', undefined, { 'accept-encoding': accepted });
  expect(headers.get('content-encoding')).toBe(encoding);
  expect(body).toContain('Sample Rasoi');
});

test("the app's addresses get its page, and the API's and missing files get 404", async () => {
  const { city } = await withWeb();
  const page = await city.call('GET /my-plan/some-id');
  expect([page.status, page.headers.get('cache-control')]).toEqual([200, 'no-cache']);
  const script = await city.call(`GET ${/src="([^"]+\.js)"/.exec(page.body)[1]}`, undefined, {
    'accept-encoding': 'br',
  });
  expect([script.headers.get('content-encoding'), script.headers.get('cache-control')]).toEqual([
    'br',
    'public, max-age=31536000, immutable',
  ]);
  for (const path of ['/kitchens/a/b', '/_expo/gone.js', '/still.cjs']) {
    const { status, headers } = await city.call(`GET ${path}`);
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  }
});
