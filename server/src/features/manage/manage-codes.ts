import { manageCodeAlphabet, manageCodeLength } from '@tiffin/core';
import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { Refusal } from '../../refusal';

const scryptAsync = promisify<string, string, number, Buffer>(scrypt);

// One hash at a time and a short queue, so that a flood of guesses takes one core at most.
const oneAtATime = pLimit(1);

function hash(code: string, salt: string): Promise<Buffer> {
  if (oneAtATime.pendingCount >= 100) throw new Refusal('rate_limited', { retryAfterMs: 5000 });
  return oneAtATime(() => scryptAsync(code, salt, 32));
}

export async function hashManageCode(code: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  return `${salt}:${(await hash(code, salt)).toString('hex')}`;
}

export async function newManageCode(): Promise<{ manageCode: string; manageCodeHash: string }> {
  const manageCode = Array.from({ length: manageCodeLength }, () =>
    manageCodeAlphabet.charAt(randomInt(manageCodeAlphabet.length)),
  ).join('');
  return { manageCode, manageCodeHash: await hashManageCode(manageCode) };
}

/** The kitchen whose code this is. With no kitchens it still hashes once, so time tells nothing. */
export async function matchManageCode<K extends { manageCodeHash: string }>(
  kitchens: readonly K[],
  code: string,
): Promise<K | undefined> {
  if (kitchens.length === 0) await hash(code, '');
  for (const kitchen of kitchens) {
    const [salt = '', expected = ''] = kitchen.manageCodeHash.split(':');
    if (timingSafeEqual(await hash(code, salt), Buffer.from(expected, 'hex'))) return kitchen;
  }
  return undefined;
}
