// Writes the list of languages, and the app's wire types. With --check, fails if either has drifted.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';

const banner = '// Made by `npm run generate`. Do not edit.\n\n';

async function clientTypes(): Promise<string> {
  // Imported late, because the routes read the list of languages.
  const { routes } = await import('../server/src/routes');
  const { openApiDocument } = await import('../server/src/http/openapi');
  const document = JSON.stringify(openApiDocument(routes));
  return astToString(await openapiTS(document, { defaultNonNullable: false }));
}

/** Each catalogue loads only when asked for, so the web app fetches one language. */
async function catalogues(): Promise<string> {
  const codes = readdirSync('core/src/locales').flatMap(
    (file) => /^([a-z]{2,3})\.ts$/.exec(file)?.[1] ?? [],
  );
  const lines = [];
  for (const code of new Set(['en', ...codes.sort()])) {
    const locale = (await import(`../core/src/locales/${code}.ts`)) as Record<
      string,
      { name: string } | undefined
    >;
    lines.push(
      `  ${code}: { name: ${JSON.stringify(locale[code]?.name)}, load: async () => (await import('./${code}')).${code} },`,
    );
  }
  return `export const catalogues = {\n${lines.join('\n')}\n};\n`;
}

function write(file: string, content: string): void {
  if (!process.argv.includes('--check')) writeFileSync(file, banner + content);
  else if (readFileSync(file, 'utf8') !== banner + content)
    throw new Error(`${file} is out of date. Run \`npm run generate\`.`);
}

write('core/src/locales/catalogues.gen.ts', await catalogues());
write('app/src/api/schema.gen.ts', await clientTypes());
