import { toJsonSchema } from '@valibot/to-json-schema';
import fastJson, { type Schema } from 'fast-json-stringify';
import type * as v from 'valibot';

export type Serialiser = (answer: unknown) => string;

/** Writes the JSON of what the schema declares, and nothing else. */
export const serialiserFor = (schema: v.GenericSchema): Serialiser =>
  // This target says `nullable`. The others say `anyOf`, which is checked again on every call.
  fastJson(toJsonSchema(schema, { target: 'openapi-3.0' }) as Schema);
