import {
  createHash,
  createHmac,
  createPublicKey,
  generateKeyPairSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

const keysSchema = v.object({
  /** ES256, as PEM. Signs tokens. */
  signingKey: v.string(),
  /** Keys the hashes of codes and seals the outbox. */
  secret: v.string(),
});
export type Keys = v.InferOutput<typeof keysSchema>;

export const keysFile = (dataDir: string): string => join(dataDir, 'keys.json');

export function generateKeys(): Keys {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    signingKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    secret: randomBytes(32).toString('base64url'),
  };
}

export function loadKeys(dataDir: string): Keys {
  const file = keysFile(dataDir);
  if (!existsSync(file)) {
    // Linking a finished file means that processes starting together all read the same keys.
    const draft = `${file}.${randomUUID()}`;
    writeFileSync(draft, JSON.stringify(generateKeys()), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return v.parse(keysSchema, JSON.parse(readFileSync(file, 'utf8')));
}

export const publicKeyPem = (keys: Keys): string =>
  createPublicKey(keys.signingKey).export({ type: 'spki', format: 'pem' }).toString();

/** Names the keys without revealing them. */
export const fingerprint = (keys: Keys): string =>
  createHash('sha256').update(publicKeyPem(keys)).digest('base64url').slice(0, 16);

/** A keyed hash. Its first part names the use, so that no two uses share a value. */
export const keyedHash = (keys: Keys, ...parts: string[]): Buffer =>
  createHmac('sha256', keys.secret).update(JSON.stringify(parts)).digest();
