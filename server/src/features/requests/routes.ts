import { dateField, noteField, planChoiceFields, requestFields } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { pageQuery } from '../../http/wire';
import { liveKitchen } from '../catalogue/catalogue';
import { kitchenDetail } from '../catalogue/wire';
import { proposeChange } from './change';
import { acceptRequest, cancelRequest, declineRequest } from './decide';
import { findRequest } from './rows';
import { editAddress, endPlan } from './running';
import { sendRequest } from './send';
import { listRequests, requestGroups, viewRequest } from './views';
import { requestPage, requestView as answer } from './wire';

export const requestRoutes = [
  route(
    'POST /requests',
    {
      summary: 'Ask to subscribe',
      access: 'diner',
      creates: true,
      body: v.object(requestFields),
      answer,
    },
    async (ctx, { caller, body, idempotencyKey }) =>
      viewRequest(ctx, caller, await sendRequest(ctx, caller, body, idempotencyKey)),
  ),
  route(
    'GET /requests',
    {
      summary: "The diner's requests, newest first",
      access: 'diner',
      query: v.object(pageQuery),
      answer: requestPage,
    },
    (ctx, { caller, query }) => listRequests(ctx, caller, query),
  ),
  route(
    'GET /kitchens/:id/requests',
    {
      summary: "The kitchen's requests, newest first; a `group` includes her regulars",
      access: 'owner',
      query: v.object({ group: v.optional(v.picklist(requestGroups)), ...pageQuery }),
      answer: requestPage,
    },
    (ctx, { caller, query }) => listRequests(ctx, caller, query),
  ),
  route(
    'GET /requests/:id',
    { summary: 'One request', access: 'party', answer },
    (ctx, { caller, id }) => viewRequest(ctx, caller, id),
  ),
  route(
    'PATCH /requests/:id',
    {
      summary: 'Edit the address notes',
      access: 'diner',
      body: v.object({ addressNotes: noteField }),
      answer,
    },
    async (ctx, { caller, id, body }) => {
      await editAddress(ctx, caller, id, body.addressNotes);
      return viewRequest(ctx, caller, id);
    },
  ),
  route(
    'POST /requests/:id/cancel',
    { summary: 'Cancel a pending request', access: 'diner', answer },
    async (ctx, { caller, id }) => {
      await cancelRequest(ctx, caller, id);
      return viewRequest(ctx, caller, id);
    },
  ),
  route(
    'POST /requests/:id/decision',
    {
      summary: 'Accept or decline a pending request',
      access: 'owner',
      body: v.object({
        decision: v.picklist(['accept', 'decline']),
        reason: v.optional(noteField),
      }),
      answer,
    },
    async (ctx, { caller, id, body }) => {
      await (body.decision === 'accept'
        ? acceptRequest(ctx, caller, id)
        : declineRequest(ctx, caller, id, body.reason));
      return viewRequest(ctx, caller, id);
    },
  ),
  route(
    'POST /requests/:id/end',
    {
      summary: 'End a plan after its last day',
      access: 'party',
      body: v.object({ lastDay: dateField }),
      answer,
    },
    async (ctx, { caller, id, body }) => {
      await endPlan(ctx, caller, id, body.lastDay);
      return viewRequest(ctx, caller, id);
    },
  ),
  route(
    'GET /requests/:id/kitchen',
    {
      summary: "The live listing of a request's kitchen, even while it is paused",
      access: 'diner',
      answer: kitchenDetail,
    },
    async (ctx, { caller, id }) =>
      liveKitchen(ctx.db, (await findRequest(ctx.db, caller, id)).kitchenId, {
        evenIfPaused: true,
      }),
  ),
  route(
    'POST /requests/:id/change',
    {
      summary: 'Propose another plan, which takes over the day after it is accepted',
      access: 'diner',
      creates: true,
      body: v.object(planChoiceFields),
      answer,
    },
    async (ctx, { caller, id, body, idempotencyKey }) =>
      viewRequest(ctx, caller, await proposeChange(ctx, caller, id, body, idempotencyKey)),
  ),
];
