import * as v from 'valibot';
import { fieldErrorsOf } from './fields';
import { listingFields } from './listing';
import { cleanText } from './text';
import { readDigits, readPhone, readRupees } from './typed-input';

test.each([
  '9812345670',
  '+91 98123 45670',
  '098123-45670',
  '919812345670',
  '0091 (981) 234.5670',
  '९८१२३४५६७०',
  '৯৮১২৩৪৫৬৭০',
  '\u202a+91\u00a098123\u201145670\u202c',
])('reads the phone %j', (typed) => expect(readPhone(typed)).toBe('+919812345670'));

test('a phone that itself starts with 91 keeps it', () =>
  expect(readPhone('9112345670')).toBe('+919112345670'));

test.each([
  '98123456701',
  '981234567',
  '5812345670',
  '+1 981 234 5670',
  '+9112345670',
  '98123x45670',
])('refuses the phone %j', (typed) => expect(readPhone(typed)).toBeNull());

test.each([
  '4500',
  '4,500',
  '₹ 4500',
  'Rs. 4,500/-',
  'INR 4 500',
  '४५००',
  '৪,৫০০ টাকা',
  '4500.00',
  '4500/month',
])('reads the price %j', (typed) => expect(readRupees(typed)).toBe(4500));

test.each(['4499.50', '4.500', '45,00', '-4500', '4500-5000', '4e3', 'free'])(
  'refuses the price %j',
  (typed) => expect(readRupees(typed)).toBeNull(),
);

test('a pasted code is never cut to length', () =>
  expect([readDigits('१२३ ४५६', 6), readDigits('1234567', 6)]).toEqual(['123456', null]));

test.each([
  [' a\r\nb\tc\u00a0d ', 'a b c d'],
  ['e\u0301', 'é'],
  ['a\u202eb\0\ud800', 'ab'],
  ['क्\u200dष', 'क्\u200dष'],
  [' \u200d ', ''],
])('cleans %j', (typed, clean) => expect(cleanText(typed)).toBe(clean));

test.each([
  ['माँ', undefined],
  ['🍛'.repeat(60), undefined],
  ['🍛'.repeat(61), 'too_long'],
  ['ab', 'too_short'],
  ['   ', 'required'],
])('measures the name %j in code points', (name, fault) =>
  expect(fieldErrorsOf(v.safeParse(listingFields.name, name).issues ?? []).body).toBe(fault),
);
