import * as v from 'valibot';
import { parseEnv, type Env } from '../settings';
import type { SmsSender } from './sender';
import { msg91Sender } from './senders/msg91';
import { twilioSender } from './senders/twilio';
import { webhookSender } from './senders/webhook';
import { readWording } from './wording';

const senders = { msg91: msg91Sender, twilio: twilioSender, webhook: webhookSender };

const expected = `one of these, or nobody could sign in:
  msg91, with TIFFIN_MSG91_AUTH_KEY and the ids that \`tiffin sms templates\` names
  twilio, with TIFFIN_TWILIO_ACCOUNT_SID, TIFFIN_TWILIO_AUTH_TOKEN and TIFFIN_TWILIO_FROM
  webhook, with TIFFIN_SMS_WEBHOOK_URL and TIFFIN_SMS_WEBHOOK_SECRET`;

export function readSender(env: Env, publicUrl: string | undefined): SmsSender {
  const provider = v.optional(
    v.pipe(v.string(), v.toLowerCase(), v.picklist(['msg91', 'twilio', 'webhook'], expected)),
    '',
  );
  return senders[parseEnv({ TIFFIN_SMS: provider }, env).TIFFIN_SMS](
    env,
    readWording(env, publicUrl),
  );
}
