import { fieldErrorCodes } from '@tiffin/core';
import {
  toJsonSchema,
  toJsonSchemaDefs,
  type ConversionConfig,
  type JsonSchema,
} from '@valibot/to-json-schema';
import * as v from 'valibot';
import { errorCodes } from './errors';
import { successStatus, type Route } from './route';
import { named, namedSchemas, text } from './wire';

const errorAnswer = named(
  'Error',
  v.object({
    code: v.picklist(errorCodes),
    message: text,
    fields: v.optional(v.record(text, v.picklist(fieldErrorCodes))),
  }),
);

const conversion = {
  target: 'draft-2020-12',
  typeMode: 'input',
  // Checks written as functions have no JSON Schema form.
  errorMode: 'ignore',
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
} satisfies ConversionConfig;

function jsonSchema(schema: v.GenericSchema): JsonSchema {
  const { $schema, $defs, ...rest } = toJsonSchema(schema, {
    ...conversion,
    definitions: namedSchemas,
  });
  return rest;
}

const json = (schema: v.GenericSchema): object => ({
  'application/json': { schema: jsonSchema(schema) },
});

function parameters({ path, query, creates }: Route): object[] {
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  const schema = { type: 'string' };
  return [
    ...(path.includes(':id') ? [{ in: 'path', name: 'id', required: true, schema }] : []),
    ...(creates ? [{ in: 'header', name: 'Idempotency-Key', schema }] : []),
    ...Object.entries(properties).map(([name, value]) => ({
      in: 'query',
      name,
      required: required.includes(name),
      schema: value,
    })),
  ];
}

const operation = (route: Route): object => ({
  summary: route.summary,
  tags: [route.access],
  security: route.access === 'anyone' ? [] : [{ bearer: [] }],
  parameters: parameters(route),
  requestBody: route.body && { required: true, content: json(route.body) },
  responses: {
    [successStatus(route)]: {
      description: 'Done',
      content: route.file
        ? { [route.file]: { schema: { type: 'string' } } }
        : route.answer && json(route.answer),
    },
    default: { description: 'Refused', content: json(errorAnswer) },
  },
});

export function openApiDocument(routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(':id', '{id}')] ??= {})[route.method.toLowerCase()] =
      operation(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Home Tiffin', version: '1', description: 'Each tag names who may call.' },
    paths,
    components: {
      schemas: toJsonSchemaDefs(namedSchemas, conversion),
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
