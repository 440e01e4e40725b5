import type { Language } from '@tiffin/core';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Context } from '../context';
import type { Trx } from '../db/database';
import { newId } from '../db/ids';
import { keyedHash, type Keys } from '../keys';
import type { Template } from './templates';

export type Vars = Record<string, string>;

// Variables are sealed so that the database alone gives away no live code.
export function seal(keys: Keys, vars: Vars): string {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', keyedHash(keys, 'outbox'), iv);
  const sealed = Buffer.concat([cipher.update(JSON.stringify(vars)), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), sealed]).toString('base64');
}

export function unseal(keys: Keys, sealedVars: string): Vars {
  const bytes = Buffer.from(sealedVars, 'base64');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    keyedHash(keys, 'outbox'),
    bytes.subarray(0, 12),
  );
  decipher.setAuthTag(bytes.subarray(12, 28));
  return JSON.parse(
    Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString(),
  ) as Vars;
}

export interface Outgoing {
  recipient: string;
  language: Language;
  kitchenId?: string;
  template: Template;
  vars: Vars;
  notBefore: number;
  expiresAt: number;
}

/** Takes the transaction that causes the message, so the two are kept or lost together. */
export async function queueSms(
  ctx: Context,
  trx: Trx,
  { vars, ...message }: Outgoing,
): Promise<void> {
  await trx
    .insertInto('outbox')
    .values({
      ...message,
      id: newId(),
      sealedVars: seal(ctx.keys, vars),
      priority: 'code' in vars ? 0 : 1,
      status: 'queued',
      createdAt: ctx.now(),
    })
    .execute();
}
