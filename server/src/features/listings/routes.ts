import { idField, languageField, listingFields, listingSchema } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { flag, text } from '../../http/wire';
import { parseOrRefuse } from '../../refusal';
import { changeSettings, kitchenForOwner, removeKitchen } from './owner';
import { editListing, submitListing, withdrawEdit } from './submit';
import { cutoffs, managedKitchen } from './wire';

export const listingRoutes = [
  route(
    'POST /kitchens',
    {
      summary: 'Submit a listing for review',
      access: 'anyone',
      creates: true,
      body: v.object({ ...listingFields, language: v.optional(languageField) }),
      answer: v.object({ id: text, manageCode: text }),
    },
    (ctx, { body, idempotencyKey }) =>
      submitListing(ctx, parseOrRefuse(listingSchema, body), {
        language: body.language,
        idempotencyKey,
      }),
  ),
  route(
    'GET /kitchens/:id/manage',
    {
      summary: 'The newest revision, its review and the settings',
      access: 'owner',
      answer: managedKitchen,
    },
    (ctx, { id }) => kitchenForOwner(ctx, id),
  ),
  route(
    'PATCH /kitchens/:id',
    {
      summary: 'Edit the listing; the live one stays up until the edit is approved',
      access: 'owner',
      body: v.partial(v.object({ ...listingFields, baseRevisionId: idField })),
      answer: managedKitchen,
    },
    async (ctx, { id, body }) => {
      await editListing(ctx, id, body);
      return kitchenForOwner(ctx, id);
    },
  ),
  route(
    'DELETE /kitchens/:id/edit',
    {
      summary: 'Withdraw an edit, back to the live listing',
      access: 'owner',
      answer: managedKitchen,
    },
    async (ctx, { id }) => {
      await withdrawEdit(ctx, id);
      return kitchenForOwner(ctx, id);
    },
  ),
  route(
    'PATCH /kitchens/:id/settings',
    {
      summary: 'Pause, mark full, or set cut-offs and the language of messages',
      access: 'owner',
      body: v.partial(v.object({ paused: flag, full: flag, cutoffs, language: languageField })),
      answer: managedKitchen,
    },
    async (ctx, { id, body }) => {
      await changeSettings(ctx, id, body);
      return kitchenForOwner(ctx, id);
    },
  ),
  route(
    'DELETE /kitchens/:id',
    { summary: 'Remove the kitchen, and close its requests', access: 'owner' },
    (ctx, { id }) => removeKitchen(ctx, id),
  ),
];
