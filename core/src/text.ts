const breaks = /\r\n|[\t\n\v\f\r\u0085\u00a0\u2028\u2029]/g;
// Controls, direction overrides, invisible spaces and half surrogate pairs. U+200C and U+200D
// stay, since Indian scripts need them.
const unwanted =
  /[\p{Cc}\p{Cs}\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;
const joiners = /\u200c|\u200d/g;

/** One line of text as it is stored: trimmed, in NFC, and without hidden characters. */
export function cleanText(text: string): string {
  const line = text.replace(breaks, ' ').replace(unwanted, '').normalize('NFC').trim();
  return line.replace(joiners, '').trim() === '' ? '' : line;
}

export const textLength = (text: string): number => Array.from(text).length;

// Arabic, Urdu, the nine Indian blocks from Devanagari to Malayalam, and full width.
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xff10];

/** Rewrites the digits of the scripts on Indian keyboards as 0-9. */
export const foldDigits = (text: string): string =>
  text.replace(/[\u0660-\u0d6f\uff10-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = zeros.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });

/** What two texts share when a person would call them the same. For matching, never for showing. */
export const matchKey = (text: string): string =>
  foldDigits(cleanText(text)).replace(joiners, '').replace(/\s+/g, ' ').toLowerCase();

/** For a character class: the letters and vowel signs of English, Devanagari and Bengali. */
export const letter = '\\u0900-\\u0963\\u0980-\\u09e3a-z';

export const betweenWords = new RegExp(`[^${letter}]+`);
