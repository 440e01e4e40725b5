import type { MethodResponse } from 'openapi-fetch';
import type { Api } from './client';
import type { paths } from './schema.gen';

type Readable = {
  [Path in keyof paths]: paths[Path] extends { get: object } ? Path : never;
}[keyof paths];

/** What a GET route answers, such as `Answer<'/areas'>`. */
export type Answer<Path extends Readable> = MethodResponse<Api, 'get', Path>;
