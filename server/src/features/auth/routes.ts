import { languageField, phoneField, smsCodeField } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { flag, named, text } from '../../http/wire';
import { deleteAccount } from './delete-account';
import { signIn, signOut, tokenFor } from './sessions';
import { sendCode } from './sms-codes';
import { publicKeySet } from './tokens';
import { setLanguage } from './users';

const user = named('User', v.object({ id: text, phone: text, isReviewer: flag }));

export const authRoutes = [
  route(
    'POST /auth/start',
    {
      summary: 'Send a sign-in code',
      access: 'anyone',
      body: v.object({ phone: phoneField, language: v.optional(languageField) }),
      answer: v.object({}),
    },
    async (ctx, { body, address }) => {
      await sendCode(ctx, { ...body, purpose: 'sign_in_code', address: address() });
      return {};
    },
  ),
  route(
    'POST /auth/verify',
    {
      summary: 'Sign in with the code',
      access: 'anyone',
      body: v.object({
        phone: phoneField,
        code: smsCodeField,
        app: v.optional(text),
        language: v.optional(languageField),
      }),
      answer: v.object({ token: text, user }),
    },
    (ctx, { body }) => signIn(ctx, body),
  ),
  route(
    'POST /auth/exchange',
    {
      summary: 'Get a token for a sister app',
      access: 'diner',
      body: v.object({ app: text }),
      answer: v.object({ token: text }),
    },
    (ctx, { caller, body }) => ({ token: tokenFor(ctx, caller, body.app) }),
  ),
  route('POST /auth/logout', { summary: 'Sign out', access: 'diner' }, (ctx, { caller }) =>
    signOut(ctx, caller.sessionId),
  ),
  route(
    'GET /.well-known/jwks.json',
    {
      summary: 'The public keys that verify tokens',
      access: 'anyone',
      answer: v.object({ keys: v.array(v.record(text, v.unknown())) }),
    },
    publicKeySet,
  ),
  route(
    'GET /me',
    { summary: 'Who is signed in', access: 'family', answer: user },
    (_ctx, { caller }) => caller.user,
  ),
  route(
    'PATCH /me',
    {
      summary: 'Choose the language of messages',
      access: 'diner',
      body: v.object({ language: languageField }),
    },
    (ctx, { caller, body }) => setLanguage(ctx, caller.user.id, body.language),
  ),
  route(
    'DELETE /me',
    { summary: 'Erase the account and its requests', access: 'diner' },
    (ctx, { caller }) => deleteAccount(ctx, caller.user),
  ),
];
