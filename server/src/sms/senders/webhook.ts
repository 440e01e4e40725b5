import { createHmac } from 'node:crypto';
import * as v from 'valibot';
import { parseEnv, webAddress, type Env } from '../../settings';
import { post, type SmsSender } from '../sender';
import type { Wording } from '../wording';

export function webhookSender(env: Env, wording: Wording): SmsSender {
  const { TIFFIN_SMS_WEBHOOK_URL: url, TIFFIN_SMS_WEBHOOK_SECRET: secret } = parseEnv(
    { TIFFIN_SMS_WEBHOOK_URL: webAddress, TIFFIN_SMS_WEBHOOK_SECRET: v.string() },
    env,
  );
  return async (sms) => {
    const { id, to, template, vars } = sms;
    const body = JSON.stringify({ id, to, template, vars, ...(await wording(sms)) });
    const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
    return post(
      url,
      { 'content-type': 'application/json', 'x-tiffin-signature': signature },
      body,
      () => ({ result: 'accepted' }),
    );
  };
}
