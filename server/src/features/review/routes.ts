import { idField, limits, requiredNoteField, textField } from '@tiffin/core';
import * as v from 'valibot';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { next, pageQuery } from '../../http/wire';
import { approve, dismissReports, hide, reject, unhide, type Decision } from './decisions';
import { logPage, readLog } from './log';
import { cityOverview, overview } from './overview';
import { kitchenForReviewer, reviewedKitchen, reviewQueue, searchKitchens } from './queue';

const access = 'reviewer';
const listings = v.object({ listings: v.array(reviewedKitchen), next });

/** Each decision answers with the kitchen as it then stands. */
const decision = <Body extends v.GenericSchema | undefined>(
  name: string,
  summary: string,
  body: Body,
  act: (
    ctx: Context,
    by: Decision,
    body: Body extends v.GenericSchema ? v.InferOutput<Body> : undefined,
  ) => Promise<void>,
): Route =>
  route(
    `POST /review/kitchens/:id/${name}`,
    { summary, access, body, answer: reviewedKitchen },
    async (ctx, call) => {
      await act(ctx, { reviewerId: call.caller.user.id, kitchenId: call.id }, call.body);
      return kitchenForReviewer(ctx, call.id);
    },
  );

export const reviewRoutes = [
  route(
    'GET /review/queue',
    {
      summary: 'Listings that wait for review, oldest first',
      access,
      query: v.object(pageQuery),
      answer: listings,
    },
    (ctx, { query }) => reviewQueue(ctx, query.after),
  ),
  route(
    'GET /review/kitchens',
    {
      summary: 'Search all kitchens by name or phone',
      access,
      query: v.object({
        q: v.optional(textField({ max: limits.kitchenName.max }), ''),
        ...pageQuery,
      }),
      answer: listings,
    },
    (ctx, { query }) => searchKitchens(ctx, query),
  ),
  route(
    'GET /review/kitchens/:id',
    { summary: 'One kitchen, listed or not', access, answer: reviewedKitchen },
    (ctx, { id }) => kitchenForReviewer(ctx, id),
  ),
  decision('approve', 'Make a revision live', v.object({ revisionId: idField }), (ctx, by, body) =>
    approve(ctx, by, body.revisionId),
  ),
  decision(
    'reject',
    'Reject a revision; a live one stays up',
    v.object({ revisionId: idField, note: requiredNoteField }),
    (ctx, by, { revisionId, note }) => reject(ctx, { ...by, note }, revisionId),
  ),
  decision(
    'hide',
    'Hide a kitchen, and close its reports',
    v.object({ note: requiredNoteField }),
    (ctx, by, { note }) => hide(ctx, { ...by, note }),
  ),
  decision('unhide', 'Show a hidden kitchen again', undefined, unhide),
  decision(
    'dismiss-reports',
    "Close a kitchen's reports without hiding it",
    undefined,
    dismissReports,
  ),
  route(
    'GET /review/log',
    {
      summary: 'Who decided what, newest first',
      access,
      query: v.object(pageQuery),
      answer: logPage,
    },
    (ctx, { query }) => readLog(ctx, query.after),
  ),
  route(
    'GET /review/overview',
    { summary: 'The city in figures', access, answer: overview },
    cityOverview,
  ),
];
