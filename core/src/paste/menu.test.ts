import fc from 'fast-check';
import { days, meals } from '../vocabulary';
import { parseMenuText } from './menu';

const read = (text) => {
  const { menu, unread } = parseMenuText(text);
  return [
    ...menu.map((entry) => `${entry.day} ${entry.meal} ${entry.text}`),
    ...unread.map((line) => `? ${line}`),
  ];
};

test.each([
  [
    'by day, with marks',
    '*Menu* 🍛\n\n*Monday* 🌞\n• Lunch - Dal, rice\n• _Dinner:_ Roti\n\nCall us!',
    ['mon lunch Dal, rice', 'mon dinner Roti', '? *Menu* 🍛', '? Call us!'],
  ],
  [
    'by meal',
    'LUNCH\nMon - Pulao\nSunday - closed\nDINNER\nMon: Khichdi',
    ['mon lunch Pulao', 'mon dinner Khichdi'],
  ],
  [
    'on one line',
    'Tue: Lunch - Chole, Dinner - Bhindi, roti',
    ['tue lunch Chole', 'tue dinner Bhindi, roti'],
  ],
  ['both labels, no punctuation', 'wed lunch sambar rice', ['wed lunch sambar rice']],
  [
    'letters for meals',
    'Fri\nB: Poha\nL: Dal\nD: Roti',
    ['fri breakfast Poha', 'fri lunch Dal', 'fri dinner Roti'],
  ],
  [
    'a range and a list of days',
    'Breakfast\nMon-Wed: Poha\nSat & Sun: Idli',
    [
      'mon breakfast Poha',
      'tue breakfast Poha',
      'wed breakfast Poha',
      'sat breakfast Idli',
      'sun breakfast Idli',
    ],
  ],
  [
    'dishes under their meal',
    'Monday (11 Jan)\nLunch (12-2 pm)\n- Dal\n- Rice\nDinner\nRoti\nThank you',
    ['mon lunch Dal, Rice', 'mon dinner Roti', '? Thank you'],
  ],
  [
    'Hindi',
    'मंगलवार\nदोपहर का खाना: कढ़ी चावल\nरात - रोटी',
    ['tue lunch कढ़ी चावल', 'tue dinner रोटी'],
  ],
  ['Marathi', 'मंगळवार\nदुपारी: वरण भात\nरात्री: पिठलं', ['tue lunch वरण भात', 'tue dinner पिठलं']],
  ['Bengali', 'বুধবার\nদুপুর: ভাত, ডাল\nরাত: রুটি', ['wed lunch ভাত, ডাল', 'wed dinner রুটি']],
  [
    'a table',
    'Day\tLunch\tDinner\r\nWed\t"Chole\nrice"\t-\r\nThu\t\tRoti',
    ['wed lunch Chole, rice', 'thu dinner Roti'],
  ],
  [
    'a table the other way round',
    '\tMon\tTue\nLunch\tDal\tKadhi',
    ['mon lunch Dal', 'tue lunch Kadhi'],
  ],
  [
    'a CSV table',
    'Day,Lunch,Dinner\nMon,"Dal, rice",Roti',
    ['mon lunch Dal, rice', 'mon dinner Roti'],
  ],
  ['a Markdown table', '| Day | Lunch |\n|---|---|\n| Mon | Dal |', ['mon lunch Dal']],
  [
    'a row for each meal',
    'Mon\tLunch\tDal\nMon\tDinner\tRoti',
    ['mon lunch Dal', 'mon dinner Roti'],
  ],
])('reads %s', (_kind, text, expected) =>
  expect(read(text)).toEqual(expected.map((line) => line.normalize())),
);

test.each([
  ['a dish with no meal', 'Mon - Rajma', ['? Mon - Rajma']],
  ['a dish that starts like a day', 'Lunch\nSun dried tomato rice', ['? Sun dried tomato rice']],
  [
    'what follows a misspelt day',
    'Monday\nLunch: Dal\nTusday\nLunch: Kadhi\nDinner: Roti',
    ['mon lunch Dal', '? Tusday', '? Lunch: Kadhi', '? Dinner: Roti'],
  ],
  ['a row whose columns slipped', 'Day,Lunch,Dinner\nMon,Dal, rice,Roti', ['? Mon,Dal, rice,Roti']],
  ['a dish that is too long', `Mon lunch: ${'a'.repeat(121)}`, [`? Mon lunch: ${'a'.repeat(121)}`]],
])('does not guess at %s', (_kind, text, expected) => expect(read(text)).toEqual(expected));

test('refuses more than 20,000 characters', () => {
  expect(parseMenuText('a'.repeat(20_000)).unread).toHaveLength(1);
  expect(() => parseMenuText('a'.repeat(20_001))).toThrow(RangeError);
});

test('loses no dish, whatever stands around it', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...days,
      ...meals,
      'DISH',
      'DISH',
      '\n',
      '\n',
      '\t',
      ': ',
      ' - ',
      ', ',
      ' ',
      '*',
      '🍛',
      '|',
      '"',
      '- ',
      'सोमवार',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const dishes = [];
      const text = pieces
        .map((part) => (part === 'DISH' ? `zz${dishes.push(`zz${dishes.length + 1}q`)}q` : part))
        .join('');
      const { menu, unread } = parseMenuText(text);
      const kept = [...menu.map((entry) => entry.text), ...unread].join('\n').normalize('NFD');
      for (const dish of dishes) expect(kept).toContain(dish);
      expect(new Set(menu.map(({ day, meal }) => day + meal)).size).toBe(menu.length);
    }),
    { seed: 5, numRuns: 3000 },
  );
});
