import {
  createHash,
  createHmac,
  createPublicKey,
  generateKeyPairSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { existsSync, linkSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { OperatorError } from './operator-error';
import { stateFor } from './state-for';

const keysSchema = v.object({
  /** ES256, as PEM. Signs tokens. */
  signingKey: v.string(),
  /** Keys the hashes of codes and seals the outbox. */
  secret: v.string(),
});
export type Keys = v.InferOutput<typeof keysSchema>;

export const keysJson = v.pipe(v.string(), v.parseJson(), keysSchema);

export const keysFile = (dataDir: string): string => join(dataDir, 'keys.json');

export function generateKeys(): Keys {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    signingKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    secret: randomBytes(32).toString('base64url'),
  };
}

/** Writes a whole file beside the keys' own, for `place` to link or rename into position. */
function writeKeys(dataDir: string, keys: Keys, place: (from: string, to: string) => void): void {
  const draft = join(dataDir, `keys.${randomUUID()}`);
  writeFileSync(draft, JSON.stringify(keys), { mode: 0o600, flush: true });
  try {
    place(draft, keysFile(dataDir));
  } finally {
    rmSync(draft, { force: true });
  }
}

export const saveKeys = (dataDir: string, keys: Keys): void => writeKeys(dataDir, keys, renameSync);

/** Makes keys unless the folder has them. Of processes that start together, the first link wins. */
export function ensureKeys(dataDir: string): void {
  try {
    if (!existsSync(keysFile(dataDir))) writeKeys(dataDir, generateKeys(), linkSync);
  } catch (error) {
    if (!existsSync(keysFile(dataDir))) throw error;
  }
}

export function readKeys({ dataDir, keys }: { dataDir: string; keys?: string }): Keys {
  const parsed = v.safeParse(keysJson, keys ?? readFileSync(keysFile(dataDir), 'utf8'));
  if (parsed.success) return parsed.output;
  throw new OperatorError(
    `${keys ? 'TIFFIN_KEYS' : keysFile(dataDir)} must be the JSON of a keys.json that tiffin made.`,
  );
}

export const publicHalf = stateFor((keys: Keys) => {
  const key = createPublicKey(keys.signingKey);
  return {
    pem: key.export({ type: 'spki', format: 'pem' }).toString(),
    jwk: key.export({ format: 'jwk' }),
  };
});

/** Names the keys without revealing them. */
export const fingerprint = (keys: Keys): string =>
  createHash('sha256').update(publicHalf(keys).pem).digest('base64url').slice(0, 16);

/** A keyed hash. Its first part names the use, so that no two uses share a value. */
export const keyedHash = (keys: Keys, ...parts: string[]): Buffer =>
  createHmac('sha256', keys.secret).update(JSON.stringify(parts)).digest();
