import { addDays, dateAt, dayMs, hourMs, instantOf, timeAt, type IsoDate } from '@tiffin/core';
import type { Context } from '../../context';
import type { Trx } from '../../db/database';
import { queueSms, type Outgoing } from '../../sms/outbox';
import type { Template, TemplateVars } from '../../sms/templates';
import { tryCount } from '../limits/counters';
import { budgets, everyone, policies } from '../limits/policies';
import { kitchenName, type Kitchen } from '../listings/kitchens';

type NoticeTemplate = Exclude<Template, 'sign_in_code' | 'kitchen_code'>;
type Notice = {
  [T in NoticeTemplate]: { template: T } & Omit<TemplateVars[T], 'kitchen'>;
}[NoticeTemplate];

/** Carriers allow 30 characters in a variable, and a name must not become a link. */
export const smsName = (name: string): string =>
  name
    .replace(/[.:/\\\u3002\uff0e]+/g, ' ')
    .replace(/\s+/g, ' ')
    .slice(0, 30)
    .replace(/\p{Cs}$/u, '')
    .trim();

/** Digits only, so that it reads the same in every language's template. */
export const smsDate = (date: IsoDate): string => date.split('-').reverse().join('/');

async function notify(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  to: Pick<Outgoing, 'recipient' | 'language' | 'kitchenId' | 'notBefore'>,
  { template, ...vars }: Notice,
): Promise<void> {
  const allowed =
    (await tryCount(trx, policies.noticesToPhone, to.recipient, ctx.now())) &&
    (await tryCount(trx, budgets(ctx.settings).notices, everyone, ctx.now()));
  if (!allowed) {
    ctx.log.warn({ template }, 'notice not sent: over its limit');
    return;
  }
  const name = await kitchenName(trx, kitchen);
  await queueSms(ctx, trx, {
    ...to,
    template,
    vars: { kitchen: smsName(name), ...vars },
    expiresAt: to.notBefore + dayMs,
  });
}

export const tellCook = (
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  notice: Notice,
  notBefore = ctx.now(),
): Promise<void> =>
  notify(
    ctx,
    trx,
    kitchen,
    { recipient: kitchen.phone, language: kitchen.language, kitchenId: kitchen.id, notBefore },
    notice,
  );

/** Regulars have no user, and get no message. */
export async function tellDiner(
  ctx: Context,
  trx: Trx,
  kitchen: Kitchen,
  userId: string | null,
  notice: Notice,
): Promise<void> {
  const diner =
    userId &&
    (await trx
      .selectFrom('users')
      .select(['phone as recipient', 'language'])
      .where('id', '=', userId)
      .executeTakeFirst());
  if (diner) await notify(ctx, trx, kitchen, { ...diner, notBefore: ctx.now() }, notice);
}

function afterQuietHours(instant: number): number {
  const time = timeAt(instant);
  if (time >= '07:00' && time < '22:00') return instant;
  return instantOf(addDays(dateAt(instant), time < '07:00' ? 0 : 1), '07:00');
}

/** At most one message an hour, and none at night. One that is still waiting covers later requests. */
export async function tellCookOfRequest(ctx: Context, trx: Trx, kitchen: Kitchen): Promise<void> {
  if (kitchen.nudgedAt > ctx.now()) return;
  const nudgedAt = afterQuietHours(Math.max(ctx.now(), kitchen.nudgedAt + hourMs));
  await trx.updateTable('kitchens').set({ nudgedAt }).where('id', '=', kitchen.id).execute();
  await tellCook(ctx, trx, kitchen, { template: 'new_request' }, nudgedAt);
}
