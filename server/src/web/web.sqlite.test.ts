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
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  await kitchen.ok(`PATCH /kitchens/${kitchen.id}/settings`, { paused: true });
  expect(await city.ok(`GET /kitchen/${kitchen.id}`)).not.toContain('Rasoi');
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
  for (const path of ['/kitchens/a/b', '/_expo/gone.js']) {
    const { status, headers } = await city.call(`GET ${path}`);
    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  }
});
