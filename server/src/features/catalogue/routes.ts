import { diets, idField, limits } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { named, text } from '../../http/wire';
import { areasAnswer, browseAnswer, kitchenAnswer } from './catalogue';
import { cards, kitchenDetail } from './wire';

// A form sends a blank for a filter that is not set.
const filterQuery = v.object({
  area: v.optional(
    v.pipe(
      v.union([text, v.array(text)]),
      v.transform((given) => (Array.isArray(given) ? given : [given]).filter(Boolean)),
      v.array(idField),
      v.maxLength(limits.areasPerKitchen, 'too_long'),
    ),
  ),
  diet: v.optional(v.picklist([...diets, ''])),
});

export const catalogueRoutes = [
  route(
    'GET /areas',
    {
      summary: 'The areas that are served',
      access: 'anyone',
      answer: v.object({ areas: v.array(named('Area', v.object({ id: text, name: text }))) }),
    },
    areasAnswer,
  ),
  route(
    'GET /kitchens',
    {
      summary: 'Listed kitchens that serve any of the areas',
      access: 'anyone',
      query: filterQuery,
      answer: cards,
    },
    (ctx, { query: { area = [], diet } }) =>
      browseAnswer(ctx, { areaIds: area, diet: diet === '' ? undefined : diet }),
  ),
  route(
    'GET /kitchens/:id',
    { summary: "A kitchen's live listing", access: 'anyone', answer: kitchenDetail },
    (ctx, { id }) => kitchenAnswer(ctx, id),
  ),
];
