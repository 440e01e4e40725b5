import { addDays } from '@tiffin/core';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import type { Stage } from './stage';

const hostileText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    '%',
    "'; drop table users;--",
    '__proto__',
    '0000-00-00',
    '2999-12-31',
    '2000-01-01',
    '9'.repeat(400),
    'क'.repeat(5000),
    '../..',
  ),
  fc.string({ unit: 'binary' }),
);
const hostile = fc.oneof(
  hostileText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, -1, 1.5, 1e308, [], {}, [null], Array(5000).fill('lunch')),
);
const brokenBody = fc.constantFrom(
  '{',
  '{"a":',
  '\ufeff{}',
  'null',
  '1',
  '"\\ud800"',
  '['.repeat(100_000) + ']'.repeat(100_000),
  `{"a":"${'x'.repeat(270_000)}"}`,
  Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
);

// These would end the sessions that the rest of the run needs.
const spared = /logout$|^delete \/(me|kitchens\/{id})$/;

/** Calls every operation of the OpenAPI document with mostly right, partly hostile input. */
export async function sendBadRequests({ city }: Stage, count: number) {
  const [victim, theirs, diner, mine] = [
    await city.signIn(),
    await city.listedKitchen(),
    await city.signIn(),
    await city.listedKitchen(),
  ];
  const secret = 'Secret address';
  const plans = [
    await city.acceptedPlan(victim, theirs, { addressNotes: secret, name: secret }),
    await city.acceptedPlan(diner, mine),
  ];
  const ids = [mine.id, theirs.id, ...plans.map(({ id }) => id), city.areas[2].id];
  const tokens = {
    reviewer: city.reviewer.token,
    owner: await mine.token(),
    device: mine.deviceToken,
  };
  const day = addDays(city.clock.today(), 3);
  const right = {
    ...mine.listing,
    ...city.requestBody(mine),
    phone: mine.phone,
    from: day,
    to: day,
    date: day,
    lastDay: day,
    meals: ['lunch'],
    text: 'Name,Meals\nA,lunch',
    note: 'Note',
  };

  const document = await city.ok('GET /openapi.json');
  const likely = (name, schema) =>
    name in right
      ? fc.constant(right[name])
      : schema.enum
        ? fc.constantFrom(...schema.enum)
        : schema.type === 'boolean'
          ? fc.boolean()
          : fc.constantFrom(...ids);
  const fields = (properties) =>
    fc.record(
      Object.fromEntries(
        Object.entries(properties).map(([name, schema]) => [
          name,
          fc.oneof({ arbitrary: likely(name, schema), weight: 4 }, hostile),
        ]),
      ),
    );
  const inUrl = (value) =>
    encodeURIComponent(
      (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed().slice(0, 500),
    );

  const calls = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([method]) => !spared.test(`${method} ${path}`))
      .map(([method, { tags, parameters, requestBody }]) =>
        fc.record({
          method: fc.constant(method.toUpperCase()),
          path: fc
            .oneof(
              { arbitrary: fc.constantFrom(...ids), weight: 6 },
              hostileText.map(inUrl),
              fc.constant('%E0%A4'),
            )
            .map((id) => path.replace('{id}', id)),
          query: fields(
            Object.fromEntries(
              parameters
                .filter((one) => one.in === 'query')
                .map(({ name, schema }) => [name, schema]),
            ),
          ),
          token: fc.oneof(
            { arbitrary: fc.constant(tokens[tags[0]] ?? diner.token), weight: 8 },
            fc.constantFrom('x.y.z', ...Object.values(tokens)),
          ),
          body:
            method === 'get'
              ? fc.constant(undefined)
              : fc.oneof(
                  {
                    arbitrary: fields(
                      requestBody?.content['application/json'].schema.properties ?? {},
                    ).map((body) => JSON.stringify(body)),
                    weight: 12,
                  },
                  brokenBody,
                ),
        }),
      ),
  );

  const statuses = {};
  async function send({ method, path, query, token, body }) {
    const search = Object.entries(query)
      .map(([name, value]) => `${name}=${inUrl(value)}`)
      .join('&');
    const response = await fetch(`${city.url}${path}?${search}`, {
      method,
      body,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    }).catch((error) => {
      // The server may close on an oversized body before the client has read its 413.
      if (body?.length > 262_144) return new Response('', { status: 413 });
      throw error;
    });
    const answer = await response.text();
    const call = `${method} ${path}?${search} ${String(body).slice(0, 500)} gave ${response.status} ${answer.slice(0, 200)}`;
    assert.ok(response.status < 500, call);
    assert.ok(!answer.includes(secret) && !answer.includes(victim.phone.slice(3)), call);
    statuses[response.status] = (statuses[response.status] ?? 0) + 1;
  }
  for (let seed = 0; seed < count / 500; seed += 1) {
    const batch = fc.sample(fc.noBias(fc.oneof(...calls)), { seed, numRuns: 500 });
    await Promise.all(
      Array.from({ length: 4 }, async () => {
        while (batch.length > 0) await send(batch.pop());
      }),
    );
  }
  return statuses;
}
