import { noteField, reportReasons } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { instant, named, next, pageQuery, text } from '../../http/wire';
import { openReports, reportKitchen } from './reports';

const reason = v.picklist(reportReasons);
const report = named(
  'Report',
  v.object({
    id: text,
    kitchenId: text,
    kitchenName: text,
    reason,
    note: text,
    createdAt: instant,
  }),
);

export const reportRoutes = [
  route(
    'POST /kitchens/:id/reports',
    {
      summary: 'Report a kitchen to the reviewers',
      access: 'diner',
      body: v.object({ reason, note: v.optional(noteField, '') }),
    },
    (ctx, { id, caller, body }) => reportKitchen(ctx, id, caller.user.id, body),
  ),
  route(
    'GET /review/reports',
    {
      summary: 'Open reports, oldest first',
      access: 'reviewer',
      query: v.object(pageQuery),
      answer: v.object({ reports: v.array(report), next }),
    },
    (ctx, { query }) => openReports(ctx, query.after),
  ),
];
