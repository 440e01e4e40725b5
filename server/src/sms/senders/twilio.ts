import * as v from 'valibot';
import { parseEnv, webAddress, type Env } from '../../settings';
import { post, type Outcome, type SmsSender } from '../sender';
import type { Wording } from '../wording';

const reply = v.pipe(v.string(), v.parseJson(), v.object({ status: v.string() }));

// Only the status is kept, since Twilio's reply repeats the message.
function judge(text: string): Outcome {
  const parsed = v.safeParse(reply, text);
  if (!parsed.success) return { result: 'retry', reason: 'Unreadable reply' };
  const { status } = parsed.output;
  return ['failed', 'undelivered'].includes(status)
    ? { result: 'failed', reason: `Status ${status}` }
    : { result: 'accepted' };
}

export function twilioSender(env: Env, wording: Wording): SmsSender {
  const {
    TIFFIN_TWILIO_ACCOUNT_SID: sid,
    TIFFIN_TWILIO_AUTH_TOKEN: token,
    TIFFIN_TWILIO_FROM: from,
    TIFFIN_TWILIO_URL: url,
  } = parseEnv(
    {
      TIFFIN_TWILIO_ACCOUNT_SID: v.string(),
      TIFFIN_TWILIO_AUTH_TOKEN: v.string(),
      TIFFIN_TWILIO_FROM: v.string(),
      TIFFIN_TWILIO_URL: v.optional(webAddress, 'https://api.twilio.com'),
    },
    env,
  );
  return async (sms, now) =>
    post(
      new URL(`/2010-04-01/Accounts/${sid}/Messages.json`, url).href,
      { authorization: `Basic ${Buffer.from(`${sid}:${token}`).toString('base64')}` },
      new URLSearchParams({
        To: sms.to,
        [/^MG[0-9a-f]{32}$/i.test(from) ? 'MessagingServiceSid' : 'From']: from,
        Body: (await wording(sms)).text,
        // Twilio would otherwise keep trying for ten hours.
        ValidityPeriod: String(Math.min(36_000, Math.ceil((sms.expiresAt - now) / 1000))),
      }),
      judge,
    );
}
