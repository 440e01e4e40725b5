import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { Access, Callers, Diner, Owner } from '../../http/route';
import { Refusal } from '../../refusal';
import { ownApp, readToken } from './tokens';

const tokenTypes: Record<Exclude<Access, 'anyone'>, string[]> = {
  family: ['session'],
  diner: ['session'],
  reviewer: ['session'],
  party: ['session', 'manage'],
  owner: ['manage'],
  device: ['device'],
  phoneHolder: ['phone'],
};

const readSession = prepared((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'phone', 'isReviewer', 'expiresAt'])
    .where('sessions.id', '=', sessionId),
);

async function findDiner(db: Db, sessionId: string): Promise<Diner | undefined> {
  const [row] = await readSession(db, { sessionId });
  return (
    row && {
      kind: 'diner',
      sessionId,
      expiresAt: row.expiresAt,
      user: { id: row.id, phone: row.phone, isReviewer: row.isReviewer === 1 },
    }
  );
}

const readOwnerSession = prepared((db, { sessionId }: { sessionId: string }) =>
  db.selectFrom('ownerSessions').select('kitchenId').where('id', '=', sessionId),
);

async function findOwner(db: Db, sessionId: string): Promise<Owner | undefined> {
  const [row] = await readOwnerSession(db, { sessionId });
  return row && { kind: 'owner', sessionId, kitchenId: row.kitchenId };
}

/** Reads the session on every call, so sign-out, deletion and a revoked flag act at once. */
export async function authenticate(
  ctx: Context,
  access: keyof typeof tokenTypes,
  token: string,
): Promise<Callers[Access]> {
  const claims = readToken(ctx, token);
  const isForUs =
    claims?.aud === ownApp ||
    (access === 'family' && ctx.settings.sisterApps.includes(claims?.aud ?? ''));
  if (!claims || !isForUs || !tokenTypes[access].includes(claims.type))
    throw new Refusal('unauthenticated');
  if (claims.type === 'phone') return { kind: 'phoneHolder', phone: claims.sub };

  const caller = await (claims.type === 'session' ? findDiner : findOwner)(
    ctx.db,
    claims.sid ?? '',
  );
  if (!caller) throw new Refusal('unauthenticated');
  if (access === 'reviewer' && !(caller.kind === 'diner' && caller.user.isReviewer))
    throw new Refusal('not_reviewer');
  return caller;
}
