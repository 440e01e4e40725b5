import { matchKey } from './text';

// Each reader takes a value as people type or paste it, and gives null when it cannot be sure.

const withoutSeparators = (text: string): string =>
  matchKey(text).replace(/[\s().\-\u2010-\u2015\u2212]/g, '');

/** An Indian mobile number, in E.164. */
export function readPhone(text: string): string | null {
  const number = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/.exec(withoutSeparators(text))?.[1];
  return number === undefined ? null : `+91${number}`;
}

/** `+919876543210` as it is read aloud: `98765 43210`. */
export const localPhone = (phone: string): string => `${phone.slice(3, 8)} ${phone.slice(8)}`;

const currency = /₹|₨|rupees?|rs\.?|inr|रुपये|रुपए|रु\.?|টাকা/g;
const perMonth = /(?:\/[-=])?\s*(?:(?:\/|per )\s*month)?$/;

/** Whole rupees. `3.000` could be three or three thousand, so it is not read. */
export function readRupees(text: string): number | null {
  const amount = matchKey(text).replace(currency, '').trim().replace(perMonth, '').trim();
  const digits = /^(\d+|\d{1,3}(?:[, ]\d\d)*[, ]\d{3})(?:\.00?)?$/.exec(amount)?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

export function readDigits(text: string, length: number): string | null {
  const digits = withoutSeparators(text);
  return digits.length === length && /^\d+$/.test(digits) ? digits : null;
}

/** Crockford's base32, which leaves out the letters that look like digits. */
export const manageCodeAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const manageCodeLength = 8;

export function readManageCode(text: string): string | null {
  const code = withoutSeparators(text).replace(/o/g, '0').replace(/[il]/g, '1').toUpperCase();
  return code.length === manageCodeLength ? code : null;
}
