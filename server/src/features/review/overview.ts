import { addDays, dayMs, earliestPendingStart, mondayOf, toInstant } from '@tiffin/core';
import { sql } from 'kysely';
import * as v from 'valibot';
import { today, type Context } from '../../context';
import { date, instant, integer, named, text } from '../../http/wire';
import { areaCoverage } from '../areas/coverage';
import { listedCards } from '../catalogue/catalogue';

const weeksShown = 12;

export const overview = named(
  'Overview',
  v.object({
    listedKitchens: integer,
    areas: v.pipe(
      v.array(v.object({ id: text, name: text, kitchens: integer, requests: integer })),
      v.description('Requests are those of the weeks shown'),
    ),
    weeks: v.array(v.object({ from: date, requests: integer })),
    unanswered: v.pipe(
      v.array(
        v.object({ kitchenId: text, name: text, phone: text, waiting: integer, since: instant }),
      ),
      v.description('Of kitchens with requests over a day old, the 20 that have waited longest'),
    ),
  }),
);
type Overview = v.InferOutput<typeof overview>;

/** Walks the waiting requests from the oldest, and stops at the twentieth kitchen. */
async function unansweredKitchens(ctx: Context): Promise<Overview['unanswered']> {
  const overdue = ctx.db
    .selectFrom('requests')
    .select(['id', 'kitchenId', 'createdAt'])
    .where('status', '=', sql.lit('pending'))
    .where('startDate', '>=', earliestPendingStart(today(ctx)))
    .where('createdAt', '<', ctx.now() - dayMs);
  const sameKitchen = overdue
    .clearSelect()
    .where('kitchenId', '=', sql.ref<string>('oldest.kitchenId'));
  const rows = await ctx.db
    .selectFrom(overdue.as('oldest'))
    .innerJoin('kitchens', 'kitchens.id', 'oldest.kitchenId')
    .innerJoin('revisions', 'revisions.id', 'kitchens.liveRevisionId')
    .select(['oldest.kitchenId', 'name', 'phone', 'oldest.createdAt as since'])
    .select(
      sameKitchen
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .$asScalar()
        .as('waiting'),
    )
    .where(
      'oldest.id',
      '=',
      sameKitchen.select('id').orderBy('createdAt').orderBy('id').limit(sql.lit(1)),
    )
    .orderBy('oldest.createdAt')
    .limit(sql.lit(20))
    .execute();
  return rows.map((row) => ({ ...row, since: toInstant(row.since) }));
}

export async function cityOverview(ctx: Context): Promise<Overview> {
  const first = addDays(mondayOf(today(ctx)), -7 * (weeksShown - 1));
  const demand = await ctx.db.selectFrom('demand').selectAll().where('week', '>=', first).execute();
  const total = (column: 'week' | 'areaId', value: string): number =>
    demand.reduce((sum, row) => (row[column] === value ? sum + row.requests : sum), 0);
  const weeks = Array.from({ length: weeksShown }, (_, index) => addDays(first, 7 * index));
  return {
    listedKitchens: (await listedCards(ctx)).length,
    areas: (await areaCoverage(ctx))
      .filter(({ active }) => active)
      .map((area) => ({ ...area, requests: total('areaId', area.id) })),
    weeks: weeks.map((from) => ({ from, requests: total('week', from) })),
    unanswered: await unansweredKitchens(ctx),
  };
}
