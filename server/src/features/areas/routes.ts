import { areaNameField } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { flag, integer, named, text } from '../../http/wire';
import { addArea, changeArea } from './areas';
import { areaCoverage } from './coverage';
import { dismissSuggestion, suggestArea, topSuggestions } from './suggestions';

const area = { id: text, name: text, active: flag };
const areaName = v.object({ name: areaNameField });

export const areaRoutes = [
  route(
    'POST /areas/suggestions',
    {
      summary: 'Suggest a missing area',
      access: 'anyone',
      creates: true,
      body: areaName,
      answer: v.object({}),
    },
    async (ctx, { body, idempotencyKey }) => {
      await suggestArea(ctx, body.name, idempotencyKey);
      return {};
    },
  ),
  route(
    'GET /review/areas',
    {
      summary: 'Every area, with how many kitchens deactivating it would hide, and the suggestions',
      access: 'reviewer',
      answer: v.object({
        areas: v.array(
          named('ManagedArea', v.object({ ...area, kitchens: integer, wouldHide: integer })),
        ),
        suggestions: v.array(v.object({ id: text, name: text, count: integer })),
      }),
    },
    async (ctx) => ({ areas: await areaCoverage(ctx), suggestions: await topSuggestions(ctx) }),
  ),
  route(
    'POST /review/areas',
    {
      summary: 'Add an area',
      access: 'reviewer',
      creates: true,
      body: areaName,
      answer: v.object({ id: text }),
    },
    async (ctx, { caller, body, idempotencyKey }) => ({
      id: await addArea(ctx, caller.user.id, body.name, idempotencyKey),
    }),
  ),
  route(
    'PATCH /review/areas/:id',
    {
      summary: 'Rename, deactivate or reactivate an area',
      access: 'reviewer',
      body: v.partial(v.object({ name: areaNameField, active: flag })),
      answer: v.object(area),
    },
    (ctx, { caller, id, body }) => changeArea(ctx, caller.user.id, id, body),
  ),
  route(
    'DELETE /review/suggestions/:id',
    { summary: 'Dismiss a suggested area', access: 'reviewer' },
    (ctx, { id }) => dismissSuggestion(ctx, id),
  ),
];
