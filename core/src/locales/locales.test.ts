import { parseMenuText } from '../paste/menu';
import { parseRegulars } from '../paste/regulars';
import { en } from './en';
import { languages, loadLocale } from './languages';

const placeholders = (words) =>
  typeof words === 'string'
    ? (words.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(words).map(([key, inner]) => [key, placeholders(inner)]));

describe.each(languages)('%s', (language) => {
  test('has the keys and placeholders of English, and twelve months', async () => {
    const locale = await loadLocale(language);
    expect(placeholders(locale)).toEqual(placeholders(en));
    for (const months of [locale.common.months, locale.common.monthsShort])
      expect(months.split(',')).toHaveLength(12);
  });

  test('gives examples that the app can read', async () => {
    const { listing, cook, common } = await loadLocale(language);
    expect(parseMenuText(listing.pasteExample)).toMatchObject({
      menu: [{ meal: 'lunch' }, { meal: 'dinner' }],
      unread: [],
    });
    const list = `${cook.paste.example}\nA,9812345670,Here,Flat 1,${Object.values(common.meal).join(' + ')}`;
    expect(parseRegulars(list, [{ id: 'here', name: 'Here' }]).rows).toEqual([
      {
        name: 'A',
        phone: '+919812345670',
        areaId: 'here',
        address: 'Flat 1',
        meals: ['breakfast', 'lunch', 'dinner'],
      },
    ]);
  });
});
