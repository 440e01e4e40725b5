import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { JsonWebKey } from 'node:crypto';
import type { Context } from '../../context';
import { fingerprint, publicHalf, type Keys } from '../../keys';
import { stateFor } from '../../state-for';

/** The issuer of every token, and the audience of those that open this app. */
export const ownApp = 'home-tiffin';

interface Claims {
  type: 'session' | 'manage' | 'device' | 'phone';
  aud: string;
  /** A user's id, a kitchen's id, or a phone, by `type`. */
  sub: string;
  /** The row that keeps the token alive. */
  sid?: string;
  phone?: string;
}

const jwt = stateFor((keys: Keys) => ({
  sign: createSigner({
    key: keys.signingKey,
    algorithm: 'ES256',
    iss: ownApp,
    kid: fingerprint(keys),
  }),
  verify: createVerifier({
    key: publicHalf(keys).pem,
    algorithms: ['ES256'],
    allowedIss: ownApp,
    requiredClaims: ['iss', 'aud', 'sub', 'exp', 'type'],
    // The library reads the system clock, so `readToken` checks expiry against ours.
    ignoreExpiration: true,
  }),
  // The library's own cache hashes the token on each call, and keeps refused ones too.
  verified: new LRUCache<string, Claims & { exp: number }>({ max: 10_000 }),
}));

const seconds = (ms: number): number => Math.floor(ms / 1000);

export const signToken = (ctx: Context, claims: Claims, expiresAt: number): string =>
  jwt(ctx.keys).sign({ ...claims, iat: seconds(ctx.now()), exp: seconds(expiresAt) });

/** The claims of a token that is ours and has not expired. */
export function readToken(ctx: Context, token: string): Claims | undefined {
  const { verify, verified } = jwt(ctx.keys);
  try {
    const claims = verified.get(token) ?? (verify(token) as Claims & { exp: number });
    verified.set(token, claims);
    return claims.exp > seconds(ctx.now()) ? claims : undefined;
  } catch {
    return undefined;
  }
}

export const publicKeySet = ({ keys }: Context): { keys: JsonWebKey[] } => ({
  keys: [{ ...publicHalf(keys).jwk, kid: fingerprint(keys), alg: 'ES256', use: 'sig' }],
});
