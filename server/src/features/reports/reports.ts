import { toInstant, type ReportReason } from '@tiffin/core';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { readPage } from '../../db/paging';
import { liveKitchen } from '../catalogue/catalogue';
import { countOrRefuse } from '../limits/counters';
import { policies } from '../limits/policies';
import { withKitchen } from '../listings/kitchens';

interface Report {
  reason: ReportReason;
  note: string;
}

/** A diner has one open report of a kitchen, so a second replaces the first. */
export const reportKitchen = (
  ctx: Context,
  kitchenId: string,
  userId: string,
  report: Report,
): Promise<void> =>
  withKitchen(ctx, kitchenId, async (trx) => {
    await liveKitchen(trx, kitchenId, { evenIfPaused: true });
    await countOrRefuse(trx, policies.reports, userId, ctx.now(), 'rate_limited');
    await trx
      .insertInto('reports')
      .values({ id: newId(), kitchenId, userId, ...report, createdAt: ctx.now() })
      .onConflict((conflict) => conflict.columns(['kitchenId', 'userId']).doUpdateSet(report))
      .execute();
  });

type OpenReport = Report & {
  id: string;
  kitchenId: string;
  kitchenName: string;
  createdAt: string;
};

/** Oldest first, and without the diner. */
export async function openReports(
  ctx: Context,
  after?: string,
): Promise<{ reports: OpenReport[]; next: string | null }> {
  const { rows, next } = await readPage(
    ctx.db
      .selectFrom('reports')
      .innerJoin('kitchens', 'kitchens.id', 'reports.kitchenId')
      .innerJoin('revisions', 'revisions.id', 'kitchens.liveRevisionId')
      .select([
        'reports.id',
        'reports.kitchenId',
        'name as kitchenName',
        'reason',
        'note',
        'reports.createdAt',
      ]),
    { by: 'reports.id', after, oldestFirst: true },
  );
  return { reports: rows.map((row) => ({ ...row, createdAt: toInstant(row.createdAt) })), next };
}
