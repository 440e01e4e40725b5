import * as v from 'valibot';
import { fieldErrorsOf } from './fields';
import { listingSchema } from './listing';
import { listingChanges } from './listing-changes';
import { listingWarnings, namesNonVeg } from './listing-warnings';
import { approximateMealPrice, menuColumns } from './offers';
import { days } from './vocabulary';

const menuOf = (meal, count = 5) => days.slice(0, count).map((day) => ({ day, meal, text: 'Dal' }));
const listing = {
  name: 'Sample',
  contactPhone: '+919812345670',
  diet: 'veg',
  areaIds: ['a', 'b'],
  priceOneMeal: 3000,
  menu: menuOf('dinner'),
};

test.each([
  [{ priceOneMeal: 500, priceThreeMeal: 20_000 }, {}],
  [{ priceOneMeal: 499 }, { priceOneMeal: 'price_range' }],
  [{ priceTwoMeal: 20_001 }, { priceTwoMeal: 'price_range' }],
  [{ priceThreeMeal: 3000 }, { priceThreeMeal: 'price_order' }],
  [
    { priceOneMeal: '', name: '' },
    { priceOneMeal: 'price_required', name: 'required' },
  ],
  [
    { menu: [...menuOf('lunch', 4), { day: 'sun', meal: 'lunch', text: '  ' }] },
    { menu: 'menu_too_few_days' },
  ],
  [{ menu: [...menuOf('lunch'), ...menuOf('lunch', 1)] }, { menu: 'menu_duplicate' }],
  [
    { menu: [{ day: 'sun', meal: 'lunch', text: 'a'.repeat(121) }, ...menuOf('lunch')] },
    { 'menu.0.text': 'too_long' },
  ],
  [{ fssaiNumber: '123' }, { fssaiNumber: 'fssai_invalid' }],
])('checks %j', (changes, faults) =>
  expect(
    fieldErrorsOf(v.safeParse(listingSchema, { ...listing, ...changes }).issues ?? []),
  ).toEqual(faults),
);

test('the columns are the meals served, padded to the largest plan', () => {
  expect(menuColumns(listing)).toEqual(['dinner']);
  expect(menuColumns({ priceTwoMeal: 4000, menu: menuOf('breakfast') })).toEqual([
    'breakfast',
    'lunch',
  ]);
  expect(listingWarnings({ priceTwoMeal: 4000, menu: menuOf('breakfast') }).planExceedsMenu).toBe(
    true,
  );
});

test("a meal's price counts only the days served", () =>
  expect(approximateMealPrice({ mealsPerDay: 1, monthlyPrice: 3000 }, listing.menu)).toBe(140));

test('changes ignore the order of areas', () => {
  expect(
    listingChanges(listing, { ...listing, areaIds: ['b', 'a'], menu: menuOf('dinner', 6) }),
  ).toEqual([{ field: 'menu', day: 'sat', meal: 'dinner', after: 'Dal' }]);
});

test.each(['Dal, EGG bhurji', 'अंडा भुर्जी', 'Non-veg keema', 'মাছের ঝোল', 'Veg pulao, chicken'])(
  '%s is not veg',
  (dish) => expect(namesNonVeg(dish)).toBe(true),
);

test.each([
  'Eggless muffin',
  'Eggplant curry',
  'Egg-free cake',
  'Soya keema',
  'Chickpea salad',
  'मटर पनीर',
])('%s is veg', (dish) => expect(namesNonVeg(dish)).toBe(false));
