import { cleanText, foldDigits, letter, matchKey } from '../text';
import { days, type Day, type Meal } from '../vocabulary';
import { anyOf, dayWords, mealWords } from './words';

/** What the start of a line or cell says about where its dish belongs. */
export interface Labelled {
  days?: Day[];
  meal?: Meal;
  rest: string;
  /** Whether punctuation parts the labels from the rest, as "Sun dried tomato" lacks. */
  parted: boolean;
}

const emoji =
  /[\u2600-\u27bf\u2b00-\u2bff]\ufe0f?|(?:[\ud83c-\ud83e][\udc00-\udfff]\ufe0f?\u200d?)+|\d\ufe0f?\u20e3/g;
export const bullet = /^(?:[-–•·●▪◦►▶>]\ufe0f?|\*(?= )|\d{1,2}[.)](?= ))/;

/** Without WhatsApp's marks, emoji and bullet. A closing mark stays as a tab, since it ends a label. */
export const undecorated = (line: string): string =>
  line
    .split('\t')
    .map(cleanText)
    .join('\t')
    .trim()
    .replace(bullet, '')
    .replace(/[*_~]+/g, '\t')
    .replace(emoji, '\t')
    .trim();

const wordEnd = `(?![${letter}])`;
const day = `${anyOf(dayWords.keys())}${wordEnd}\\.?`;
const meal = `${anyOf(mealWords.keys())}${wordEnd}`;
const through = '-|–|to|से|ते|থেকে';
const dayLabel = new RegExp(`^${day}(?: ?(?:${through}|,|/|&|and|और|आणि|ও) ?${day})*`, 'i');
const dayOrRange = new RegExp(`(${through})? ?(${day})`, 'gi');
const mealLabel = new RegExp(`^${meal}`, 'i');
const month = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
// A date, a time or the word "menu" after a label is still the label.
const aside = new RegExp(
  `^(?:'s)?[, ]*(?:\\([^()]{0,20}\\d[^()]{0,20}\\)|\\d{1,2}(?:[/.]\\d{1,4}){1,2}|\\d{1,2}(?:st|nd|rd|th)? ${month}[a-z]*|(?:menu|मेनू|मेन्यू|মেনু)${wordEnd})`,
  'i',
);
// Bengali and Hindi keyboards offer a visarga where a colon is meant.
const parting = /^(?:[\s:：=|>→,;–—-]|\u0983|\u0903)*/;

/** A later "Dinner:" in a line starts a new part. One letter is too little to cut on. */
export const laterMeal = new RegExp(
  `[\\s,;|/](?=${anyOf([...mealWords.keys()].filter((word) => word.length > 1))}\\t? ?[:=–-])`,
  'i',
);

function daysNamed(label: string): Day[] {
  const named: Day[] = [];
  for (const [, isRange, word = ''] of label.matchAll(dayOrRange)) {
    const last = days.indexOf(dayWords.get(matchKey(word.replace('.', ''))) ?? 'mon');
    const first = isRange ? days.indexOf(named.at(-1) ?? 'mon') : last;
    named.push(...[...days, ...days].slice(first, first + ((last - first + 7) % 7) + 1));
  }
  return [...new Set(named)];
}

export function readLabels(text: string): Labelled {
  const found: Labelled = { rest: text, parted: false };
  for (;;) {
    const dayText = found.days ? undefined : dayLabel.exec(found.rest)?.[0];
    const mealText = found.meal ? undefined : mealLabel.exec(found.rest)?.[0];
    const label = dayText ?? mealText;
    if (label === undefined) return found;
    if (dayText) found.days = daysNamed(dayText);
    else found.meal = mealWords.get(matchKey(label));

    const after = found.rest.slice(label.length);
    const rest = after.slice(aside.exec(foldDigits(after))?.[0].length);
    const gap = parting.exec(rest)?.[0] ?? '';
    Object.assign(found, { rest: rest.slice(gap.length), parted: /[^ ]/.test(gap) });
  }
}
