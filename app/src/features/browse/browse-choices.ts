import { diets } from '@tiffin/core';
import * as v from 'valibot';
import { createSavedStore } from '../../platform/store';

const schema = v.object({
  areaIds: v.array(v.string()),
  diet: v.optional(v.picklist(diets)),
  cheapestFirst: v.boolean(),
});

export type BrowseChoices = v.InferOutput<typeof schema>;

/** The filters and order that the diner last chose. */
export const browseChoices = createSavedStore({
  key: 'browse-choices',
  schema,
  initial: { areaIds: [], cheapestFirst: false },
});
