import type { Language } from '@tiffin/core';
import type { Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { transact, type Trx } from '../../db/database';
import { toFlag, type Tables } from '../../db/tables';
import type { Diner } from '../../http/route';

/** Makes the user if the phone is new. In the demo, a phone's id is fixed. */
export async function saveUser(
  ctx: Context,
  trx: Trx,
  phone: string,
  changes: Updateable<Tables['users']>,
): Promise<Diner['user']> {
  const id = ctx.settings.mode === 'demo' ? `demo-${phone.slice(1)}` : randomUUID();
  const user = await trx
    .insertInto('users')
    .values({
      id,
      phone,
      isReviewer: 0,
      createdAt: ctx.now(),
      ...changes,
      language: changes.language ?? 'en',
    })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(changes))
    .returning(['id', 'isReviewer'])
    .executeTakeFirstOrThrow();
  return { id: user.id, phone, isReviewer: user.isReviewer === 1 };
}

export async function setLanguage(ctx: Context, userId: string, language: Language): Promise<void> {
  await transact(ctx.db, (trx) =>
    trx.updateTable('users').set({ language }).where('id', '=', userId).execute(),
  );
}

export async function setReviewer(ctx: Context, phone: string, isReviewer: boolean): Promise<void> {
  await transact(ctx.db, (trx) => saveUser(ctx, trx, phone, { isReviewer: toFlag(isReviewer) }));
}

export async function listReviewers(ctx: Context): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('users')
    .select('phone')
    .where('isReviewer', '=', 1)
    .orderBy('phone')
    .execute();
  return rows.map(({ phone }) => phone);
}
