import { createHmac } from 'node:crypto';
import { afterTest } from '../../test/jest';
import { startProvider } from '../../test/provider';
import { readSender } from './read-sender';
import { msg91Setting } from './senders/msg91';
import { templates } from './wording';

const sms = {
  id: 'one',
  to: '+919876500001',
  template: 'sign_in_code',
  language: 'en',
  vars: { code: '482913' },
  expiresAt: 300_000,
};
const words = '482913 is your Home Tiffin sign-in code. It works for 5 minutes. Do not share it.';

async function senderFor(name, env = {}, publicUrl = undefined) {
  const provider = await startProvider();
  afterTest(provider.stop);
  const send = readSender(
    {
      ...provider.env,
      ...Object.fromEntries(
        templates.map((template) => [msg91Setting(template, 'en'), `id-${template}`]),
      ),
      TIFFIN_SMS: name,
      TIFFIN_MSG91_URL: provider.url,
      TIFFIN_MSG91_AUTH_KEY: 'key',
      TIFFIN_TWILIO_URL: provider.url,
      TIFFIN_TWILIO_ACCOUNT_SID: 'AC1',
      TIFFIN_TWILIO_AUTH_TOKEN: 'token',
      TIFFIN_TWILIO_FROM: 'TIFFIN',
      ...env,
    },
    publicUrl,
  );
  return { provider, send: (changes = {}) => send({ ...sms, ...changes }, 60_000) };
}

test('MSG91 gets its template id, and the number without a plus', async () => {
  const { provider, send } = await senderFor('msg91');
  await send();
  expect(provider.received).toMatchObject([{ path: '/api/v5/flow', headers: { authkey: 'key' } }]);
  expect(provider.messages()).toEqual([
    {
      template_id: 'id-sign_in_code',
      short_url: '0',
      recipients: [{ mobiles: '919876500001', code: '482913' }],
    },
  ]);
});

test("Twilio gets a form, with the message's remaining life", async () => {
  const { provider, send } = await senderFor('twilio');
  await send();
  const [{ path, headers, body }] = provider.received;
  expect([path, headers.authorization]).toEqual([
    '/2010-04-01/Accounts/AC1/Messages.json',
    `Basic ${btoa('AC1:token')}`,
  ]);
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({
    To: sms.to,
    From: 'TIFFIN',
    Body: words,
    ValidityPeriod: '240',
  });
});

test('a webhook is signed, and offers autofill only with a public address', async () => {
  const { provider, send } = await senderFor('webhook', {}, 'https://tiffin.example');
  await send();
  const [{ headers, body }] = provider.received;
  expect(headers['x-tiffin-signature']).toBe(
    `sha256=${createHmac('sha256', 'sample-secret').update(body).digest('hex')}`,
  );
  expect(JSON.parse(body)).toMatchObject({
    id: 'one',
    to: sms.to,
    vars: sms.vars,
    text: `${words}\n\n@tiffin.example #482913`,
  });
});

test.each([
  ['msg91', [200, '{"type":"success","message":"3763646c"}'], 'accepted'],
  ['msg91', [200, '{"type":"error","message":"Invalid template"}'], 'failed'],
  ['msg91', [200, '<html>'], 'retry'],
  ['twilio', [201, '{"status":"queued"}'], 'accepted'],
  ['twilio', [201, '{"status":"undelivered"}'], 'failed'],
  ['twilio', [400, '{"code":21211,"message":"Invalid To","status":400}'], 'failed'],
  ['twilio', [429], 'retry'],
  ['webhook', [204], 'accepted'],
  ['webhook', [503], 'retry'],
  ['webhook', [], 'retry'],
  ['webhook', [307, '', { location: '/elsewhere' }], 'failed'],
])('%s answering %j is %s', async (name, answer, result) => {
  const { provider, send } = await senderFor(name);
  provider.answer = () => answer;
  expect([(await send()).result, provider.received.length]).toEqual([result, 1]);
});

test("a message is in its recipient's language only where that template is registered", async () => {
  const webhook = await senderFor('webhook', { TIFFIN_SMS_LANGUAGES: 'hi, mr:plan_ended' });
  const msg91 = await senderFor('msg91', { TIFFIN_MSG91_TEMPLATE_SIGN_IN_CODE_HI: 'id-hindi' });
  for (const language of ['hi', 'mr'])
    await Promise.all([webhook.send({ language }), msg91.send({ language })]);
  expect(webhook.provider.messages().map(({ text }) => text)).toEqual([
    expect.stringMatching(/^482913 आपका/),
    words,
  ]);
  expect(msg91.provider.messages().map((body) => body.template_id)).toEqual([
    'id-hindi',
    'id-sign_in_code',
  ]);
});
