import { languageField, manageCodeField, phoneField, smsCodeField } from '@tiffin/core';
import * as v from 'valibot';
import { route } from '../../http/route';
import { flag, optionalText, text } from '../../http/wire';
import { closeOwnerSession, openKitchen, ownerToken } from './owner-sessions';
import { provePhone, replaceManageCode, sendKitchenCode, verifyKitchenPhone } from './recovery';

const remember = v.optional(flag, false);
const session = { kitchenId: text, token: text, deviceToken: optionalText };

export const manageRoutes = [
  route(
    'POST /kitchens/manage',
    {
      summary: 'Open a kitchen with its phone and manage code',
      access: 'anyone',
      body: v.object({ phone: phoneField, code: manageCodeField, remember }),
      answer: v.object(session),
    },
    (ctx, { body }) => openKitchen(ctx, body),
  ),
  route(
    'POST /kitchens/manage/renew',
    {
      summary: 'Get a new manage token on a remembered device',
      access: 'device',
      answer: v.object({ kitchenId: text, token: text }),
    },
    (ctx, { caller }) => ({
      kitchenId: caller.kitchenId,
      token: ownerToken(ctx, 'manage', caller),
    }),
  ),
  route(
    'POST /kitchens/manage/logout',
    { summary: 'Close the kitchen, and forget this device', access: 'owner' },
    (ctx, { caller }) => closeOwnerSession(ctx, caller.sessionId),
  ),
  route(
    'POST /kitchens/phone/start',
    {
      summary: "Send a code to a kitchen's phone",
      access: 'anyone',
      body: v.object({ phone: phoneField, language: v.optional(languageField) }),
    },
    (ctx, { body, address }) => sendKitchenCode(ctx, { ...body, address: address() }),
  ),
  route(
    'POST /kitchens/phone/verify',
    {
      summary: 'Prove a phone with that code, to replace a manage code within 10 minutes',
      access: 'anyone',
      body: v.object({ phone: phoneField, code: smsCodeField }),
      answer: v.object({ token: text, kitchens: v.array(v.object({ id: text, name: text })) }),
    },
    (ctx, { body }) => provePhone(ctx, body.phone, body.code),
  ),
  route(
    'POST /kitchens/:id/manage-code',
    {
      summary: 'Replace the manage code, and sign out every other device',
      access: 'phoneHolder',
      body: v.object({ remember }),
      answer: v.object({ ...session, manageCode: text }),
    },
    (ctx, { id, caller, body }) => replaceManageCode(ctx, id, caller.phone, body.remember),
  ),
  route(
    'POST /kitchens/:id/verify-phone',
    {
      summary: 'Mark the phone as verified with that code, and keep the manage code',
      access: 'owner',
      body: v.object({ code: smsCodeField }),
    },
    (ctx, { id, body }) => verifyKitchenPhone(ctx, id, body.code),
  ),
];
