import { idField, meals } from '@tiffin/core';
import * as v from 'valibot';

// Pieces that the answers of several features share.

export const text = v.string();
export const optionalText = v.nullable(text);
export const integer = v.pipe(v.number(), v.integer());
export const flag = v.boolean();
export const date = v.pipe(text, v.description('YYYY-MM-DD, in India'));
export const instant = v.pipe(text, v.description('ISO 8601, in UTC'));
export const meal = v.picklist(meals);
export const slot = v.object({ date, meal });

export const pageQuery = { after: v.optional(idField) };
export const next = v.pipe(optionalText, v.description('Send as `after` for the next page'));

/** Gives a schema its own entry in the OpenAPI document, and so a name in generated clients. */
export const namedSchemas: Record<string, v.GenericSchema> = {};
export function named<Schema extends v.GenericSchema>(name: string, schema: Schema): Schema {
  namedSchemas[name] = schema;
  return schema;
}
