import { parseRegulars } from './regulars';

const areas = [
  { id: 'old', name: 'Old Town' },
  { id: 'station', name: 'Station Road' },
];
const header = 'Name,Phone,Area,Address,Meals';
const rows = [
  {
    name: 'Sample A',
    phone: '+919800000001',
    areaId: 'old',
    address: 'Room 4, PG',
    meals: ['lunch', 'dinner'],
  },
  { name: 'नमूना', phone: null, areaId: 'station', address: '', meals: ['breakfast'] },
];

test.each([
  [
    'commas',
    `${header}\nSample A,98000 00001,Old Town,"Room 4, PG",Lunch + Dinner\nनमूना,,station road,,breakfast`,
  ],
  [
    'tabs in another order',
    'MEAL TYPE\tCustomer Name\tAddress\tMobile No.\tLocality\r\nboth\tSample A\tRoom 4, PG\t+91 9800000001\tOLD TOWN\r\nनाश्ता\tनमूना\t\t-\tStation Road\r\n',
  ],
  [
    'a title, gaps and extra columns',
    '\ufeffMy list, January\n\nS.No;Name;Phone No.;Area;Address;Meals;Meal price\n1;Sample A;9800000001.0;Old Town;Room 4, PG;L&D;3000\n;;;;;;\n2;नमूना;;Station Road;;B;900',
  ],
  [
    'Hindi headers and digits',
    'नाम,मोबाइल नंबर,इलाका,पता,भोजन\nSample A,९८०००००००१,Old Town,"Room 4, PG",दोपहर और रात\nनमूना,,Station Road,,सुबह',
  ],
])('reads %s', (_kind, text) => expect(parseRegulars(text, areas)).toEqual({ rows, problems: [] }));

test.each([
  [',,Old Town,,lunch', 'name_missing'],
  ['A,12345,Old Town,,lunch', 'phone_invalid'],
  ['A,9.8E+09,Old Town,,lunch', 'phone_rounded'],
  ['A,,,,lunch', 'area_missing'],
  ['A,,Elsewhere,,lunch', 'area_unknown'],
  ['A,,Old Town,,no lunch', 'meals_unknown'],
  ['A,,Old Town,Room 4, PG,lunch', 'extra_cells'],
  ['A,,Old Town,"Room 4,lunch', 'quote_unclosed'],
])('names the line and cause of %s', (row, code) => {
  const text = `Title\n${header}\nB,,Old Town,"Two\nlines",lunch\n\n${row}`;
  expect(parseRegulars(text, areas).problems).toEqual([{ line: 6, code }]);
});

test('needs a header with meals', () => {
  expect(parseRegulars('A,9800000001', areas).problems).toEqual([
    { line: 1, code: 'header_missing' },
  ]);
  expect(parseRegulars('Name,Phone\nA,', areas).problems).toEqual([
    { line: 1, code: 'meals_column_missing' },
  ]);
});

test('a kitchen with one area needs no area column', () => {
  expect(parseRegulars('Name,Meals\nA,lunch', [areas[0]]).rows[0].areaId).toBe('old');
});

test('takes 1,000 rows and no more', () => {
  const list = (count) => `${header}\n${'A,,Old Town,,lunch\n'.repeat(count)}`;
  expect(parseRegulars(list(1000), areas).rows).toHaveLength(1000);
  expect(parseRegulars(list(1001), areas)).toEqual({
    rows: [],
    problems: [{ line: 1002, code: 'too_many_rows' }],
  });
});
