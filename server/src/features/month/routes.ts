import { dateField, languageField, slotRangeFields } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { flag, slot } from '../../http/wire';
import { comingClosures, setClosures } from './closures';
import { dailySheet, sheet } from './sheet';
import { sheetCsv } from './sheet-csv';
import { setSkips } from './skips';
import { comingMeals, planMeal, tally, tallyFor } from './tally';

const date = v.optional(dateField);
const closures = v.object({ closures: v.array(slot) });

export const monthRoutes = [
  route(
    'PUT /requests/:id/skips',
    {
      summary: 'Skip or restore meals',
      access: 'party',
      body: v.object({ ...slotRangeFields, skipped: flag }),
      answer: v.object({ firstChanged: slot }),
    },
    async (ctx, { caller, id, body }) => ({
      firstChanged: await setSkips(ctx, caller, id, body, body.skipped),
    }),
  ),
  route(
    'GET /requests/:id/tally',
    {
      summary: 'The plan month that holds the date, meal by meal',
      access: 'party',
      query: v.object({ date }),
      answer: tally,
    },
    (ctx, { caller, id, query }) => tallyFor(ctx, caller, id, query.date),
  ),
  route(
    'GET /requests/:id/coming',
    {
      summary: "A plan's next week of meals, and its next due meal if that is later",
      access: 'party',
      answer: v.object({ meals: v.array(planMeal) }),
    },
    async (ctx, { caller, id }) => ({ meals: await comingMeals(ctx, caller, id) }),
  ),
  route(
    'GET /kitchens/:id/closures',
    { summary: 'Closed meals from today on', access: 'owner', answer: closures },
    async (ctx, { id }) => ({ closures: await comingClosures(ctx, id) }),
  ),
  route(
    'PUT /kitchens/:id/closures',
    {
      summary: 'Close or reopen meals',
      access: 'owner',
      body: v.object({ ...slotRangeFields, closed: flag }),
      answer: closures,
    },
    async (ctx, { id, body }) => {
      await setClosures(ctx, id, body, body.closed);
      return { closures: await comingClosures(ctx, id) };
    },
  ),
  route(
    'GET /kitchens/:id/sheet',
    {
      summary: 'What to cook on a day, and for whom',
      access: 'owner',
      query: v.object({ date }),
      answer: sheet,
    },
    (ctx, { id, query }) => dailySheet(ctx, id, query.date),
  ),
  route(
    'GET /kitchens/:id/sheet.csv',
    {
      summary: "A day's deliveries, for a spreadsheet",
      access: 'owner',
      query: v.object({ date, language: v.optional(languageField) }),
      file: 'text/csv',
    },
    async (ctx, { id, query }) =>
      sheetCsv(await dailySheet(ctx, id, query.date), query.language ?? 'en'),
  ),
];
