import { addDays, dayMs, earliestPendingStart, mondayOf } from '@tiffin/core';
import { sql } from 'kysely';
import * as v from 'valibot';
import { today, type Context } from '../../context';
import { date, instant, integer, named, text, toInstant } from '../../http/wire';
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
      v.description('The 20 kitchens with the most requests that have waited over a day'),
    ),
  }),
);
type Overview = v.InferOutput<typeof overview>;

async function unansweredKitchens(ctx: Context): Promise<Overview['unanswered']> {
  const backlog = ctx.db
    .selectFrom('requests')
    .select((eb) => [
      'kitchenId',
      eb.fn.countAll<number>().as('waiting'),
      eb.fn.min<number>('createdAt').as('since'),
    ])
    .where('status', '=', sql.lit('pending'))
    .where('startDate', '>=', earliestPendingStart(today(ctx)))
    .where('createdAt', '<', ctx.now() - dayMs)
    .groupBy('kitchenId')
    .orderBy('waiting', 'desc')
    .limit(20);
  const rows = await ctx.db
    .selectFrom(backlog.as('backlog'))
    .innerJoin('kitchens', 'kitchens.id', 'backlog.kitchenId')
    .innerJoin('revisions', 'revisions.id', 'kitchens.liveRevisionId')
    .select(['backlog.kitchenId', 'name', 'phone', 'waiting', 'since'])
    .orderBy('waiting', 'desc')
    .orderBy('since')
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
