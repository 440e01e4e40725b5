import type { Language } from '@tiffin/core';
import type { Vars } from './outbox';
import type { Template } from './templates';

/** Never free text: Indian carriers deliver only registered templates. */
export interface Sms {
  id: string;
  to: string;
  template: Template;
  /** The recipient's. A sender uses English where the template is not registered in it. */
  language: Language;
  vars: Vars;
  expiresAt: number;
}

export type Outcome = { result: 'accepted' } | { result: 'retry' | 'failed'; reason: string };

export type SmsSender = (sms: Sms, now: number) => Promise<Outcome>;

/** Posts to a provider. `judge` reads a 2xx body, which can still be a refusal. */
export async function post(
  url: string,
  headers: Record<string, string>,
  body: string | URLSearchParams,
  judge: (text: string) => Outcome,
): Promise<Outcome> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(10_000),
    });
    const text = await response.text();
    if (response.ok) return judge(text);
    const passing = response.status === 429 || response.status >= 500;
    return { result: passing ? 'retry' : 'failed', reason: `HTTP ${response.status} ${text}` };
  } catch (error) {
    return {
      result: 'retry',
      reason:
        error instanceof Error && error.cause instanceof Error
          ? error.cause.message
          : String(error),
    };
  }
}
