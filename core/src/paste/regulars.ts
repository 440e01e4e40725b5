import Papa from 'papaparse';
import * as v from 'valibot';
import { fieldErrorsOf } from '../fields';
import { limits } from '../limits';
import { regularFields } from '../request';
import { betweenWords, cleanText, letter, matchKey } from '../text';
import { inMealOrder, meals, type Meal } from '../vocabulary';
import { anyOf, mealWords, wordList } from './words';

export const regularProblemCodes = [
  'header_missing',
  'meals_column_missing',
  'too_many_rows',
  'quote_unclosed',
  'extra_cells',
  'name_missing',
  'name_too_long',
  'phone_invalid',
  'phone_rounded',
  'area_missing',
  'area_unknown',
  'address_too_long',
  'meals_unknown',
] as const;
type ProblemCode = (typeof regularProblemCodes)[number];

interface Row {
  name: string;
  phone: string | null;
  areaId: string;
  address: string;
  meals: Meal[];
}

type Column = 'name' | 'phone' | 'area' | 'address' | 'meals';
type Areas = readonly { id: string; name: string }[];

const columnWords = wordList<Column>({
  name: 'name, names, customer, customers, client, student, member, naam, नाम, नाव, ग्राहक, নাম, গ্রাহক',
  phone:
    'phone, ph, mobile, mob, cell, contact, whatsapp, tel, telephone, number, फ़ोन, फोन, मोबाइल, मोबाईल, नंबर, संपर्क, ফোন, মোবাইল, নম্বর',
  area: 'area, locality, location, इलाका, इलाक़ा, क्षेत्र, एरिया, भाग, परिसर, এলাকা',
  address: 'address, addr, room, flat, landmark, पता, पत्ता, ঠিকানা',
  meals: 'meals, meal, plan, tiffin, भोजन, खाना, जेवण, टिफिन, डबा, খাবার, বেলা',
});
// "Customer name" and "Phone No." name a column; "Meal price" and "Roll number" do not.
const fillers =
  /^(?:no|num|number|full|delivery|type|time|of|the|s|customer|client|student|का|नंबर|क्रमांक|নম্বর|নং)$/;

function columnNamed(cell: string): Column | undefined {
  const words = matchKey(cell)
    .replace(/([a-z])(no|number|name)\b/, '$1 $2')
    .split(betweenWords)
    .filter(Boolean);
  const telling = words.length > 1 ? words.filter((word) => !fillers.test(word)) : words;
  const columns = new Set(telling.map((word) => columnWords.get(word)));
  if (columns.size > 1) columns.delete('name');
  return columns.size === 1 ? [...columns][0] : undefined;
}

const mealSets = new Map<string, readonly Meal[]>([
  ...[...mealWords].map(([word, meal]): [string, Meal[]] => [word, [meal]]),
  ...['both', 'दोनों', 'दोन्ही', 'দুবেলা', 'ld'].map((word): [string, Meal[]] => [
    word,
    ['lunch', 'dinner'],
  ]),
  ...['all', 'all three', 'तीनों', 'तिन्ही', 'তিনবেলা', 'bld'].map(
    (word): [string, readonly Meal[]] => [word, meals],
  ),
]);
const mealWord = new RegExp(`${anyOf(mealSets.keys())}(?![${letter}])`, 'g');
const joiners = /^(?:[\s+&/,;|.-]|and|only|और|आणि|व|ও|এবং)*$/;

/** Empty unless every word is understood: "no lunch" is not lunch. */
function readMeals(cell: string): Meal[] {
  const key = matchKey(cell);
  const named = (key.match(mealWord) ?? []).flatMap((word) => mealSets.get(word) ?? []);
  return joiners.test(key.replace(/\band\b/g, '').replace(mealWord, '')) ? inMealOrder(named) : [];
}

const regular = v.object(regularFields);

function readRow(
  cells: string[],
  columns: (Column | undefined)[],
  areas: Areas,
): Row | ProblemCode {
  if (cells.slice(columns.length).some(Boolean)) return 'extra_cells';
  const under = (column: Column): string[] =>
    cells.filter((cell, index) => columns[index] === column && !/^(?:-*|n\/?a)$/i.test(cell));
  const [name = ''] = under('name');
  const [phone = ''] = under('phone');
  const [area] = under('area');
  const onlyArea = areas.length === 1 ? areas[0] : undefined;
  const areaId = (
    area === undefined ? onlyArea : areas.find((served) => matchKey(served.name) === matchKey(area))
  )?.id;

  const parsed = v.safeParse(regular, {
    name,
    // A spreadsheet may add an apostrophe, or a decimal point.
    phone: phone.replace(/^'|\.0+$/g, ''),
    areaId,
    address: under('address').join(', '),
    meals: readMeals(under('meals').join()),
  });
  if (parsed.success) return { ...parsed.output, phone: parsed.output.phone ?? null };
  const faults = fieldErrorsOf(parsed.issues);
  if (faults.name) return name ? 'name_too_long' : 'name_missing';
  if (faults.phone) return /\de\+?\d/i.test(phone) ? 'phone_rounded' : 'phone_invalid';
  if (faults.areaId) return area ? 'area_unknown' : 'area_missing';
  return faults.address ? 'address_too_long' : 'meals_unknown';
}

/** The header is the line that names the most columns, and it shows the delimiter. */
function findHeader(
  lines: string[],
): { index: number; delimiter: string; columns: (Column | undefined)[] } | undefined {
  const candidates = lines.slice(0, 30).flatMap((line, index) =>
    ['\t', ',', ';', '|'].map((delimiter) => {
      const columns = (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map(columnNamed);
      return { index, delimiter, columns, named: new Set(columns.filter(Boolean)).size };
    }),
  );
  return candidates
    .filter(({ columns, named }) => named > 1 && columns.includes('name'))
    .sort((a, b) => b.named - a.named)[0];
}

/** Reads a cook's list of customers, as pasted from a spreadsheet or a CSV file. */
export function parseRegulars(
  text: string,
  areas: Areas,
): { rows: Row[]; problems: { line: number; code: ProblemCode }[] } {
  const refused = (line: number, code: ProblemCode) => ({ rows: [], problems: [{ line, code }] });
  const lines = text.split(/\r\n|[\r\n]/);
  const header = findHeader(lines);
  if (!header) return refused(1, 'header_missing');
  const { index, delimiter, columns } = header;
  if (!columns.includes('meals')) return refused(index + 1, 'meals_column_missing');

  const { data, errors } = Papa.parse<string[]>(lines.slice(index + 1).join('\n'), {
    delimiter,
    newline: '\n',
  });
  const result: ReturnType<typeof parseRegulars> = { rows: [], problems: [] };
  let nextLine = index + 2;
  for (const [position, record] of data.entries()) {
    const line = nextLine;
    nextLine += record.join().split('\n').length;
    const cells = record.map(cleanText);
    const repeatsHeader = (): boolean =>
      columns.every((column, at) => columnNamed(cells[at] ?? '') === column);
    if (cells.every((cell) => /^(?:-*|```\w*)$/.test(cell)) || repeatsHeader()) continue;
    if (result.rows.length + result.problems.length === limits.pastedRegulars)
      return refused(line, 'too_many_rows');
    const row = errors.some((error) => error.row === position)
      ? 'quote_unclosed'
      : readRow(cells, columns, areas);
    if (typeof row === 'string') result.problems.push({ line, code: row });
    else result.rows.push(row);
  }
  return result;
}
