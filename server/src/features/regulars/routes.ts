import { dateField, regularFields } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { flag, text } from '../../http/wire';
import { viewRequest } from '../requests/views';
import { requestView as answer } from '../requests/wire';
import { importRegulars, importResult } from './import';
import { addRegular, deleteRegular, editRegular } from './regulars';

const access = 'owner';

export const regularRoutes = [
  route(
    'POST /kitchens/:id/regulars',
    {
      summary: 'Add a customer who has no account',
      access,
      creates: true,
      body: v.object({ ...regularFields, startDate: v.optional(dateField) }),
      answer,
    },
    async (ctx, { caller, id, body, idempotencyKey }) =>
      viewRequest(ctx, caller, await addRegular(ctx, id, body, idempotencyKey)),
  ),
  route(
    'POST /kitchens/:id/regulars/import',
    {
      summary: 'Add regulars from a pasted list; with any problem, nothing is saved',
      access,
      body: v.object({ text, dryRun: v.optional(flag, false) }),
      answer: importResult,
    },
    (ctx, { id, body }) => importRegulars(ctx, id, body.text, body.dryRun),
  ),
  route(
    'PUT /regulars/:id',
    {
      summary: 'Edit a regular; other meals start a new plan, with a new id, from today',
      access,
      body: v.object(regularFields),
      answer,
    },
    async (ctx, { caller, id, body }) =>
      viewRequest(ctx, caller, await editRegular(ctx, caller, id, body)),
  ),
  route(
    'DELETE /regulars/:id',
    { summary: 'Erase a regular and their meals', access },
    (ctx, { caller, id }) => deleteRegular(ctx, caller, id),
  ),
];
