import { dayMs, type Language } from '@tiffin/core';
import type { Context } from '../../context';
import { transact } from '../../db/database';
import { newId } from '../../db/ids';
import type { Diner } from '../../http/route';
import { invalid } from '../../refusal';
import { withCode } from './sms-codes';
import { ownApp, signToken } from './tokens';
import { saveUser } from './users';

function checkApp(ctx: Context, app: string): void {
  if (app !== ownApp && !ctx.settings.sisterApps.includes(app)) throw invalid('app', 'app_unknown');
}

/** A token that lives and ends with the session, whichever app it is for. */
export function tokenFor(
  ctx: Context,
  { user, sessionId, expiresAt }: Omit<Diner, 'kind'>,
  app: string,
): string {
  checkApp(ctx, app);
  return signToken(
    ctx,
    { type: 'session', aud: app, sub: user.id, sid: sessionId, phone: user.phone },
    expiresAt,
  );
}

export function signIn(
  ctx: Context,
  {
    phone,
    code,
    app = ownApp,
    language,
  }: { phone: string; code: string; app?: string; language?: Language },
): Promise<{ token: string; user: Diner['user'] }> {
  checkApp(ctx, app);
  return withCode(ctx, { purpose: 'sign_in_code', phone }, code, async (trx) => {
    const user = await saveUser(ctx, trx, phone, { signedInAt: ctx.now(), language });
    const session = { id: newId(), userId: user.id, expiresAt: ctx.now() + 90 * dayMs };
    await trx.insertInto('sessions').values(session).execute();
    return {
      user,
      token: tokenFor(ctx, { user, sessionId: session.id, expiresAt: session.expiresAt }, app),
    };
  });
}

export async function signOut(ctx: Context, sessionId: string): Promise<void> {
  await transact(ctx.db, (trx) => trx.deleteFrom('sessions').where('id', '=', sessionId).execute());
}
