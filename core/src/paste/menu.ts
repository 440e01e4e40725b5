import Papa from 'papaparse';
import { limits } from '../limits';
import { tidyMenu, type MenuEntry } from '../menu';
import { cleanText, matchKey, textLength } from '../text';
import type { Day, Meal } from '../vocabulary';
import { bullet, laterMeal, readLabels, undecorated } from './menu-labels';

interface Place {
  days?: Day[];
  meal?: Meal;
}

interface Table {
  delimiter: string;
  columns: (Place | undefined)[];
  /** Cells of the header that name neither a day nor a meal. */
  strays: string[];
}

const corner = /^(?:days?|meals?|time|date|दिन|वार|दिवस|দিন|বার|[\s/\\])*$/;
const nothingServed =
  /^(?:[-–—x×]*|closed?|off|holiday|weekly off|no tiffin|not served|nil|none|n\/?a|बंद|छुट्टी|सुट्टी|বন্ধ|ছুটি)[.!]?$/;

const dishIn = (text: string): string =>
  cleanText(text.replace(/\s+/g, ' ').replace(/ ,/g, ',')).replace(/ ?[,;|/]$/, '');

/** The cells of the week, which takes a dish only if every cell named is free. */
function emptyWeek() {
  const cells = new Map<string, MenuEntry>();
  function put({ days, meal }: Place, text: string, adding = false): boolean {
    const dish = dishIn(text);
    if (nothingServed.test(matchKey(dish))) return days !== undefined;
    if (!days || !meal) return false;
    const entries = days.map((day) => {
      const earlier = cells.get(day + meal)?.text;
      return {
        day,
        meal,
        text: earlier && adding ? `${earlier}, ${dish}` : dish,
        taken: earlier !== undefined && earlier !== dish && !adding,
      };
    });
    if (entries.some((entry) => entry.taken || textLength(entry.text) > limits.dish)) return false;
    for (const entry of entries) cells.set(entry.day + meal, entry);
    return true;
  }
  return { put, menu: () => tidyMenu([...cells.values()]) };
}
type Week = ReturnType<typeof emptyWeek>;

function headingOf(cell: string): Place | undefined {
  const { days, meal, rest } = readLabels(undecorated(cell));
  return rest === '' && (days ?? meal)
    ? { ...(days && { days }), ...(meal && { meal }) }
    : undefined;
}

const cellsOf = (line: string, delimiter: string): string[] =>
  Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];

/** A table's header has meals or days, but not both, over its columns. */
function tableUnder(line: string): Table | undefined {
  const delimiter = ['\t', '|', ';', ','].find((mark) => line.includes(mark));
  if (!delimiter) return undefined;
  const cells = cellsOf(line, delimiter);
  const columns = cells.map(headingOf);
  const strays = cells.filter(
    (cell, index) => !columns[index] && !corner.test(matchKey(undecorated(cell))),
  );
  const named = columns.filter((column) => column !== undefined);
  const isOneKind = named.every(({ days }) => !days) || named.every(({ meal }) => !meal);
  return !columns[0] && named.length > 0 && isOneKind ? { delimiter, columns, strays } : undefined;
}

/** Gives the cells that it could not place, or undefined if the line is not a row of the table. */
function readRow(week: Week, line: string, table: Table): string[] | undefined {
  const cells = cellsOf(line, table.delimiter);
  const labelAt = cells.findIndex((cell, index) => !table.columns[index] && headingOf(cell));
  // More cells than columns means that a dish holds the delimiter, and the columns have slipped.
  if (labelAt < 0 || cells.length < 2 || cells.slice(table.columns.length).some(cleanText))
    return undefined;
  const row = headingOf(cells[labelAt] ?? '');
  return cells.filter(
    (cell, index) =>
      index !== labelAt &&
      dishIn(cell) !== '' &&
      !week.put({ ...row, ...table.columns[index] }, undecorated(cell)),
  );
}

/** Reads headings and "label: dish" lines, each in the light of those above it. */
function outlineReader(week: Week): (line: string) => boolean {
  let outer: 'days' | 'meal' | undefined;
  let place: Place = {};
  let awaits: 'dish' | 'bullet' | undefined;

  function readPart(part: string, isBullet: boolean): boolean {
    const { days, meal, rest, parted } = readLabels(part);
    const isLabelled =
      (days ?? meal) !== undefined && (rest === '' || parted || (days && meal) !== undefined);
    if (!isLabelled) {
      const fits = awaits === 'dish' || (awaits === 'bullet' && isBullet);
      const placed = fits && week.put(place, part, awaits === 'bullet');
      awaits = placed && isBullet ? 'bullet' : undefined;
      // It may be a heading that was not understood, so what follows has no day.
      if (!placed && days) place = { meal: place.meal };
      return placed;
    }
    outer ??= days ? 'days' : 'meal';
    const startsSection = (outer === 'days' ? days : meal) !== undefined;
    place = { ...(!startsSection && place), ...(days && { days }), ...(meal && { meal }) };
    awaits = rest === '' && place.days && place.meal ? 'dish' : undefined;
    if (rest === '' || week.put(place, rest)) return true;
    // A second dish for a cell means that a heading was missed.
    if (place.days && place.meal && textLength(rest) <= limits.dish) place = {};
    return false;
  }

  return (line) => {
    const plain = undecorated(line);
    if (plain === '') return true;
    const [first = '', ...later] = plain.split(laterMeal);
    // Only a line that begins with a label can hold further ones.
    const parts = readLabels(first).rest === first ? [plain] : [first, ...later];
    return parts.map((part) => readPart(part.trim(), bullet.test(line.trim()))).every(Boolean);
  };
}

/**
 * Reads a week's menu as posted on WhatsApp or copied from a spreadsheet: by day, by meal or as a
 * table. It never guesses: a line that it cannot place comes back in `unread`.
 */
export function parseMenuText(text: string): { menu: MenuEntry[]; unread: string[] } {
  if (textLength(text) > limits.pastedMenu)
    throw new RangeError(`A pasted menu can have up to ${limits.pastedMenu} characters.`);
  const week = emptyWeek();
  const readOutline = outlineReader(week);
  const unread: string[] = [];
  let table: Table | undefined;

  // A spreadsheet quotes a cell that holds a line break.
  const unwrapped = text.replace(/\t"[^"\t]*"/g, (cell) => cell.replace(/[\r\n]+/g, ', '));
  for (const line of unwrapped.split(/\r\n|[\n\r\u2028]/)) {
    if (/^[\s|:=_*.,;–—-]*$/.test(line)) continue;
    const leftOver = table && readRow(week, line, table);
    const header = leftOver ? undefined : tableUnder(line);
    table = header ?? table;
    unread.push(
      ...(leftOver ?? header?.strays ?? (readOutline(line) ? [] : [line])).map(cleanText),
    );
  }
  return { menu: week.menu(), unread };
}
