import { createHash } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { languages } from '@tiffin/core/locales/languages';

const scripts = '/_expo/static/js/web';

/** The address of each language's catalogue in an exported folder. */
export async function languageFiles(folder: string): Promise<Record<string, string>> {
  const names = await readdir(path.join(folder, scripts));
  return Object.fromEntries(
    languages.map((language) => {
      const name = names.find((each) => each.startsWith(`${language}-`));
      if (!name) throw new Error(`The export has no separate file for ${language}`);
      return [language, `${scripts}/${name}`];
    }),
  );
}

/** Adds a script with its hash in its name, so that it is cached for good. Gives its address. */
export async function addScript(folder: string, name: string, code: string): Promise<string> {
  const address = `${scripts}/${name}-${createHash('md5').update(code).digest('hex')}.js`;
  await writeFile(path.join(folder, address), code);
  return address;
}
