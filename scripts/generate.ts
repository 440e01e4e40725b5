// Writes the app's wire types from the server's routes. With --check, fails if they have drifted.
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';
import { openApiDocument } from '../server/src/http/openapi';
import { routes } from '../server/src/routes';

const banner = '// Made by `npm run generate`. Do not edit.\n\n';

async function clientTypes(): Promise<string> {
  const document = JSON.stringify(openApiDocument(routes));
  return astToString(await openapiTS(document, { defaultNonNullable: false }));
}

const files = { 'app/src/api/schema.gen.ts': await clientTypes() };

for (const [file, content] of Object.entries(files)) {
  if (!process.argv.includes('--check')) writeFileSync(file, banner + content);
  else if (readFileSync(file, 'utf8') !== banner + content) {
    throw new Error(`${file} is out of date. Run \`npm run generate\`.`);
  }
}
