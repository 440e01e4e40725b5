// Checks the phone apps as far as that can be done without their SDKs: tsx app/scripts/check-native.ts
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { appDir, inScratchFolder, runExpo } from './expo';

/** Android grants the first three without asking. */
const allowed = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'POST_NOTIFICATIONS'];

const manifestIn = (folder: string) => path.join(folder, 'src/main/AndroidManifest.xml');

/** The manifests of the native packages that a build would link, and merge into the app's own. */
function libraryManifests(): string[] {
  const linker = createRequire(import.meta.url).resolve('expo/bin/autolinking');
  const folders = ['resolve', 'react-native-config'].flatMap((command) => {
    const json = execFileSync(
      process.execPath,
      [linker, command, '--platform', 'android', '--json'],
      { cwd: appDir, encoding: 'utf8' },
    );
    return [...json.matchAll(/"sourceDir":\s*("[^"]+node_modules[^"]+")/g)].map(([, folder = '']) =>
      String(JSON.parse(folder)),
    );
  });
  return folders.map(manifestIn).filter((file) => existsSync(file));
}

async function androidPermissions(manifests: string[]) {
  const xml = (await Promise.all(manifests.map((file) => readFile(file, 'utf8')))).join('');
  const tags = [
    ...xml.matchAll(/<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g),
  ];
  const removed = tags
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  return [...new Set(tags.map(([, name]) => name))]
    .filter((name) => !removed.includes(name))
    .sort();
}

async function checkPermissions(folder: string) {
  // Prebuild rewrites package.json and any native folders, so it runs on a copy.
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(path.join(appDir, name), path.join(folder, name), { recursive: true });
  }
  runExpo(['prebuild', '--no-install'], { cwd: folder });
  const manifests = [manifestIn(path.join(folder, 'android/app')), ...libraryManifests()];
  assert.deepEqual(await androidPermissions(manifests), allowed);
  const plist = await readFile(path.join(folder, 'ios/HomeTiffin/Info.plist'), 'utf8');
  assert.doesNotMatch(plist, /UsageDescription|UIBackgroundModes/);
  console.log(`Android asks for ${allowed.join(', ')}. iOS declares no protected resource.`);
}

async function checkBundles(folder: string) {
  runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', folder]);
  for (const platform of ['android', 'ios']) {
    const files = await readdir(path.join(folder, '_expo/static/js', platform));
    assert.ok(
      files.some((name) => name.endsWith('.hbc')),
      `No Hermes bundle for ${platform}`,
    );
  }
}

await inScratchFolder(checkPermissions);
await inScratchFolder(checkBundles);
