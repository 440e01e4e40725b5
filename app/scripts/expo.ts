import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

export const appDir = path.join(import.meta.dirname, '..');

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its network calls. Throws if it fails. */
export function runExpo(
  args: string[],
  { cwd = appDir, env = {} }: { cwd?: string; env?: Partial<NodeJS.ProcessEnv> } = {},
): void {
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
  });
}

export function exportForWeb(folder: string, cwd = appDir): void {
  runExpo(['export', '--platform', 'web', '--output-dir', folder], {
    cwd,
    env: {
      // The web app talks to the server that serves it, whatever a phone build's setting says.
      EXPO_PUBLIC_SERVER_URL: undefined,
      EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
      EXPO_UNSTABLE_TREE_SHAKING: '1',
    },
  });
}

/** The folder is inside the app, where Expo can write and where packages resolve. */
export async function inScratchFolder(work: (folder: string) => Promise<void>): Promise<void> {
  const parent = path.join(appDir, '.cache');
  await mkdir(parent, { recursive: true });
  const folder = await mkdtemp(path.join(parent, 'expo-'));
  try {
    await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
