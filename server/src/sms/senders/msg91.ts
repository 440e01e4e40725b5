import { languages } from '@tiffin/core';
import * as v from 'valibot';
import { parseEnv, webAddress, type Env } from '../../settings';
import { post, type Outcome, type SmsSender } from '../sender';
import { templates } from '../wording';

export const msg91Setting = (template: string, language: string): string =>
  `TIFFIN_MSG91_TEMPLATE_${template}${language === 'en' ? '' : `_${language}`}`.toUpperCase();

const reply = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.picklist(['success', 'error']) }),
);

// MSG91 sends its refusals under HTTP 200.
function judge(text: string): Outcome {
  const parsed = v.safeParse(reply, text);
  if (!parsed.success) return { result: 'retry', reason: `Unreadable reply: ${text}` };
  return parsed.output.type === 'success'
    ? { result: 'accepted' }
    : { result: 'failed', reason: text };
}

export function msg91Sender(env: Env): SmsSender {
  const settings = parseEnv(
    {
      TIFFIN_MSG91_AUTH_KEY: v.string(),
      TIFFIN_MSG91_URL: v.optional(webAddress, 'https://control.msg91.com'),
    },
    env,
  );
  const ids = parseEnv(
    Object.fromEntries(
      templates.flatMap((template) =>
        languages.map((language) => [
          msg91Setting(template, language),
          language === 'en' ? v.string() : v.optional(v.string()),
        ]),
      ),
    ),
    env,
  );
  return ({ to, template, language, vars }) =>
    post(
      new URL('/api/v5/flow', settings.TIFFIN_MSG91_URL).href,
      { authkey: settings.TIFFIN_MSG91_AUTH_KEY, 'content-type': 'application/json' },
      JSON.stringify({
        template_id: ids[msg91Setting(template, language)] ?? ids[msg91Setting(template, 'en')],
        short_url: '0',
        recipients: [{ mobiles: to.slice(1), ...vars }],
      }),
      judge,
    );
}
