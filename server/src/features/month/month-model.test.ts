import { addDays, dateAt, dayOf, days, hourMs, meals, minuteMs } from '@tiffin/core';
import fc from 'fast-check';
import { startCity } from '../../../test/city';

// The model keeps no history. It holds the present, and at each midnight writes the day in a ledger.

const step = fc.record({
  action: fc.constantFrom(
    'accept',
    'skip',
    'skip',
    'skip',
    'restore',
    'close',
    'reopen',
    'menu',
    'cutoff',
    'hide',
    'end',
  ),
  minutes: fc.integer({ min: 0, max: 36 * 60 }),
  pick: fc.nat(1000),
  offset: fc.integer({ min: -1, max: 4 }),
  length: fc.nat(4),
  meals: fc.subarray([...meals], { minLength: 1 }),
  byOwner: fc.boolean(),
});
const fullMenu = days.flatMap((day) => meals.map((meal) => ({ day, meal, text: 'Dal' })));

async function play(steps) {
  const city = await startCity();
  const kitchen = await city.listedKitchen({ menu: fullMenu, priceThreeMeal: 7000 });
  const { clock } = city;
  const at = `/kitchens/${kitchen.id}`;
  const cutoffs = {
    breakfast: { dayBefore: true, time: '21:00' },
    lunch: { dayBefore: false, time: '09:00' },
    dinner: { dayBefore: false, time: '16:00' },
  };
  const [plans, closed, ledger] = [[], new Set(), new Map()];
  let [menu, hidden] = [fullMenu, false];

  const isOpen = (date, meal) =>
    clock.now() <
    Date.parse(`${addDays(date, cutoffs[meal].dayBefore ? -1 : 0)}T${cutoffs[meal].time}+05:30`);
  function stateOf(plan, date, meal) {
    if (date < clock.today()) return ledger.get(plan.id + date + meal);
    if (date < plan.startDate || date > (plan.lastDay ?? '3') || !plan.meals.includes(meal))
      return undefined;
    if (!menu.some((entry) => entry.day === dayOf(date) && entry.meal === meal)) return undefined;
    return hidden || closed.has(date + meal)
      ? 'closed'
      : plan.skips.has(date + meal)
        ? 'skipped'
        : 'due';
  }

  async function act({ action, pick, offset, length, meals: chosen, byOwner }) {
    const today = clock.today();
    const range = {
      from: addDays(today, offset),
      to: addDays(today, offset + length),
      meals: chosen,
    };
    const slots = Array.from({ length: length + 1 }, (_, day) => addDays(range.from, day))
      .filter((date) => date >= today)
      .flatMap((date) => chosen.map((meal) => [date, meal]));
    const plan = plans[pick % plans.length];
    const party = byOwner ? kitchen : plan?.diner;

    if ((action === 'accept' || !plan) && !hidden) {
      const diner = await city.signIn();
      const accepted = await city.acceptedPlan(diner, kitchen, {
        meals: chosen,
        mealsPerDay: chosen.length,
        startDate: addDays(today, 1 + length),
      });
      plans.push({ ...accepted, diner, skips: new Set() });
    } else if (action === 'skip' || action === 'restore') {
      await party.call(`PUT /requests/${plan.id}/skips`, { ...range, skipped: action === 'skip' });
      for (const [date, meal] of slots)
        if (byOwner || isOpen(date, meal))
          plan.skips[action === 'skip' ? 'add' : 'delete'](date + meal);
    } else if (action === 'close' || action === 'reopen') {
      await kitchen.call(`PUT ${at}/closures`, { ...range, closed: action === 'close' });
      for (const [date, meal] of slots) closed[action === 'close' ? 'add' : 'delete'](date + meal);
    } else if (action === 'menu') {
      menu = fullMenu.filter((_, index) => (index + pick) % 4 !== 0);
      if ((await kitchen.ok(`PATCH ${at}`, { menu })).status === 'pending') await kitchen.approve();
    } else if (action === 'cutoff') {
      cutoffs[chosen[0]] = { dayBefore: byOwner, time: `${String(pick % 24).padStart(2, '0')}:30` };
      await kitchen.ok(`PATCH ${at}/settings`, { cutoffs });
    } else if (action === 'hide') {
      hidden = pick % 4 === 0;
      await city.reviewer.ok(`POST /review${at}/${hidden ? 'hide' : 'unhide'}`, {
        note: 'Reported',
      });
    } else if (action === 'end') {
      const tomorrow = addDays(today, 1);
      const dropsCooking =
        offset === 0 &&
        meals.some((meal) => stateOf(plan, tomorrow, meal) === 'due' && !isOpen(tomorrow, meal));
      const ends = !plan.lastDay && offset >= 0 && (byOwner || !dropsCooking);
      expect(
        (await party.call(`POST /requests/${plan.id}/end`, { lastDay: range.from })).status === 200,
      ).toBe(ends);
      if (ends) plan.lastDay = range.from;
    }
  }

  async function checkSheet(date) {
    for (const { meal, count, deliveries } of (await kitchen.ok(`GET ${at}/sheet?date=${date}`))
      .meals) {
      const due = plans.filter((plan) => stateOf(plan, date, meal) === 'due').map(({ id }) => id);
      expect([date, meal, count, deliveries.map(({ requestId }) => requestId).sort()]).toEqual([
        date,
        meal,
        due.length,
        due.sort(),
      ]);
    }
  }

  try {
    for (const next of steps) {
      const target = clock.now() + next.minutes * minuteMs;
      while (dateAt(target) > clock.today()) {
        for (const plan of plans)
          for (const meal of meals)
            ledger.set(plan.id + clock.today() + meal, stateOf(plan, clock.today(), meal));
        clock.set(`${addDays(clock.today(), 1)}T00:00`);
      }
      clock.advance(target - clock.now());
      await act(next);
      await checkSheet(clock.today());
    }
    for (
      let date = '2027-01-11';
      date <= dateAt(clock.now() + 200 * hourMs);
      date = addDays(date, 1)
    )
      await checkSheet(date);
    for (const plan of plans) {
      for (let date = plan.startDate; date <= clock.today();) {
        const tally = await plan.diner.ok(`GET /requests/${plan.id}/tally?date=${date}`);
        expect(await kitchen.ok(`GET /requests/${plan.id}/tally?date=${date}`)).toEqual(tally);
        const expected = { due: 0, skipped: 0, closed: 0 };
        for (; date <= tally.to; date = addDays(date, 1))
          for (const state of meals.flatMap((meal) => stateOf(plan, date, meal) ?? []))
            expected[state] += 1;
        expect(tally).toMatchObject(expected);
      }
    }
  } finally {
    await city.stop();
  }
}

test('months of random changes match a day-by-day ledger', () =>
  fc.assert(fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 90, maxLength: 90 })), play), {
    seed: 4,
    numRuns: 4,
    endOnFailure: true,
  }));
