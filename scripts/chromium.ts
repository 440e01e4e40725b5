import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** A Chromium on PATH. Without one, Playwright uses the build that it downloaded. */
export const chromiumPath = (): string | undefined =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    )
    .find((file) => existsSync(file));
