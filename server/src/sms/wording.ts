import { languages, loadLocale, type Language } from '@tiffin/core';
import { en } from '@tiffin/core/locales/en';
import { listOf, matching, parseEnv, type Env } from '../settings';
import type { Sms } from './sender';
import type { Template } from './templates';

export const templates = Object.keys(en.sms) as Template[];

/** The text with `{{name}}` for each variable. A site's address adds the line that offers autofill. */
export async function templateText(
  template: Template,
  language: Language,
  publicUrl?: string,
): Promise<string> {
  const text = (await loadLocale(language)).sms[template];
  return publicUrl && text.includes('{{code}}')
    ? `${text}\n\n@${new URL(publicUrl).hostname} #{{code}}`
    : text;
}

export type Wording = (sms: Sms) => Promise<{ language: Language; text: string }>;

const registration = new RegExp(`^(${languages.join('|')})(:(${templates.join('|')}))?$`);

/** For providers that take the finished text, which must match a registered template. */
export function readWording(env: Env, publicUrl: string | undefined): Wording {
  const { TIFFIN_SMS_LANGUAGES: registered } = parseEnv(
    {
      TIFFIN_SMS_LANGUAGES: listOf(
        matching(
          registration,
          'comma-separated languages or templates, such as hi,mr:sign_in_code',
        ),
      ),
    },
    env,
  );
  return async ({ template, language: wanted, vars }) => {
    const language =
      registered.includes(wanted) || registered.includes(`${wanted}:${template}`) ? wanted : 'en';
    const text = await templateText(template, language, publicUrl);
    return {
      language,
      text: text.replace(/{{(\w+)}}/g, (_match, name: string) => vars[name] ?? ''),
    };
  };
}
