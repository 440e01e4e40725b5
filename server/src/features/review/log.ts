import { reviewActions, toInstant } from '@tiffin/core';
import type { Insertable } from 'kysely';
import * as v from 'valibot';
import type { Context } from '../../context';
import type { Trx } from '../../db/database';
import { newId } from '../../db/ids';
import { readPage } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { instant, named, next, optionalText, text } from '../../http/wire';

export async function logDecision(
  ctx: Context,
  trx: Trx,
  entry: Omit<Insertable<Tables['reviewLog']>, 'id' | 'createdAt'>,
): Promise<void> {
  await trx
    .insertInto('reviewLog')
    .values({ ...entry, id: newId(), createdAt: ctx.now() })
    .execute();
}

const entry = v.object({
  id: text,
  action: v.picklist(reviewActions),
  reviewerPhone: v.pipe(
    optionalText,
    v.description("Null for the operator's command or an erased account"),
  ),
  kitchenId: optionalText,
  subject: text,
  note: v.pipe(optionalText, v.description("The reviewer's note, or a renamed area's old name")),
  createdAt: instant,
});
export const logPage = v.object({ entries: v.array(named('ReviewLogEntry', entry)), next });

export async function readLog(
  ctx: Context,
  after?: string,
): Promise<v.InferOutput<typeof logPage>> {
  const { rows, next } = await readPage(
    ctx.db
      .selectFrom('reviewLog')
      .leftJoin('users', 'users.id', 'reviewLog.reviewerId')
      .selectAll('reviewLog')
      .select('users.phone as reviewerPhone'),
    { by: 'reviewLog.id', after },
  );
  return { entries: rows.map((row) => ({ ...row, createdAt: toInstant(row.createdAt) })), next };
}
