import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Waits for something that another process does. It gives up only so that a failure has an end. */
export async function eventually<T>(look: () => T | Promise<T>): Promise<NonNullable<T>> {
  for (let tries = 0; tries < 3000; tries += 1) {
    const found = await look();
    if (found) return found;
    await new Promise((resolve) => setTimeout(resolve, 30));
  }
  throw new Error(`Never happened: ${look}`);
}

/** Stands in for an SMS provider on loopback. Set `answer` to change its reply. */
export async function startProvider() {
  const received = [];
  const server = createServer(async (request, response) => {
    const call = {
      path: request.url,
      headers: request.headers,
      body: await text(request).catch(() => ''),
    };
    if (call.body === '') return;
    received.push(call);
    const [status, body = '', headers = {}] = await provider.answer(call);
    if (status) response.writeHead(status, headers).end(body);
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const messages = () => received.map(({ body }) => JSON.parse(body));
  const provider = {
    url,
    received,
    /** What arrived as a webhook. */
    messages,
    env: {
      TIFFIN_SMS: 'webhook',
      TIFFIN_SMS_WEBHOOK_URL: url,
      TIFFIN_SMS_WEBHOOK_SECRET: 'sample-secret',
    },
    answer: (() => [200]) as (call) => unknown[] | Promise<unknown[]>,
    stop: () => server.close().closeAllConnections(),
  };
  return provider;
}
