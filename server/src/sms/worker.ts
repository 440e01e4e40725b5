import { minuteMs } from '@tiffin/core';
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../context';
import { transact } from '../db/database';
import type { Tables } from '../db/tables';
import { masked } from '../log';
import { unseal } from './outbox';
import type { SmsSender } from './sender';
import type { Template } from './templates';

type Row = Selectable<Tables['outbox']>;

// Longer than a sender's time-out. If the process dies, the message is due again after this.
const leaseMs = 30_000;
const sendsPerLane = 16;

// From 15 seconds, because MSG91 drops a repeat within 10.
const backOffMs = (tries: number): number => Math.min(15_000 * 2 ** tries, 30 * minuteMs);

/** Changes a row only if no other worker has claimed it since it had `tries`. */
const update = (ctx: Context, id: string, tries: number, changes: Updateable<Tables['outbox']>) =>
  transact(ctx.db, (trx) =>
    trx
      .updateTable('outbox')
      .set(changes)
      .where('id', '=', id)
      .where('tries', '=', tries)
      .where('status', '=', 'queued')
      .returning('id')
      .executeTakeFirst(),
  );

async function deliver(ctx: Context, send: SmsSender, row: Row): Promise<unknown> {
  const { id, recipient: to, language, expiresAt, tries } = row;
  const finished = (status: Row['status']) => ({ status, sealedVars: '', finishedAt: ctx.now() });
  if (expiresAt <= ctx.now()) return update(ctx, id, tries, finished('expired'));
  if (!(await update(ctx, id, tries, { tries: tries + 1, notBefore: ctx.now() + leaseMs }))) return;

  const template = row.template as Template;
  const outcome = await send(
    { id, to, template, language, vars: unseal(ctx.keys, row.sealedVars), expiresAt },
    ctx.now(),
  );
  if (outcome.result === 'accepted') return update(ctx, id, tries + 1, finished('sent'));

  const lastError = masked(outcome.reason.slice(0, 200)).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  ctx.log.warn({ id, template, result: outcome.result, reason: lastError }, 'message not sent');
  return update(ctx, id, tries + 1, {
    lastError,
    ...(outcome.result === 'failed'
      ? finished('failed')
      : { notBefore: ctx.now() + backOffMs(tries) }),
  });
}

/**
 * Drains the outbox. Codes and notices have a lane each, so no slow notice holds up a code.
 * `poll` starts what is due without waiting for it, and `settled` waits.
 */
export function outboxWorker(
  ctx: Context,
  send: SmsSender,
): { poll: () => Promise<void>; settled: () => Promise<unknown> } {
  const lanes = [0, 1].map((priority) => ({
    priority,
    sending: new Map<string, Promise<unknown>>(),
  }));
  return {
    async poll() {
      for (const { priority, sending } of lanes) {
        const due = await ctx.db
          .selectFrom('outbox')
          .selectAll()
          .where('status', '=', 'queued')
          .where('priority', '=', priority)
          .where('notBefore', '<=', ctx.now())
          .orderBy('notBefore')
          .limit(sendsPerLane - sending.size)
          .execute();
        for (const row of due.filter(({ id }) => !sending.has(id))) {
          const delivery = deliver(ctx, send, row).catch((err: unknown) =>
            ctx.log.error({ err, id: row.id }, 'message will be tried again'),
          );
          sending.set(
            row.id,
            delivery.finally(() => sending.delete(row.id)),
          );
        }
      }
    },
    settled: () => Promise.all(lanes.flatMap(({ sending }) => [...sending.values()])),
  };
}
