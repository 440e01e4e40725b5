import { inMealOrder, parseRegulars, regularProblemCodes } from '@tiffin/core';
import * as v from 'valibot';
import { today, type Context } from '../../context';
import { flag, integer, meal, named, optionalText, text } from '../../http/wire';
import { Refusal } from '../../refusal';
import { withKitchen } from '../listings/kitchens';
import { areasServed, checkRoomFor, identityOf, newPlan, runningRegulars } from './notebook';

const row = v.object({
  name: text,
  phone: optionalText,
  areaId: text,
  address: text,
  meals: v.array(meal),
  known: v.pipe(flag, v.description('Already a regular, and left as they are')),
});

export const importResult = named(
  'RegularsImport',
  v.object({
    rows: v.array(row),
    problems: v.array(v.object({ line: integer, code: v.picklist(regularProblemCodes) })),
    added: integer,
  }),
);

/** Saves every new row or, when any line has a problem, none. */
export const importRegulars = (
  ctx: Context,
  kitchenId: string,
  pasted: string,
  dryRun: boolean,
): Promise<v.InferOutput<typeof importResult>> =>
  withKitchen(ctx, kitchenId, async (trx, kitchen) => {
    const parsed = parseRegulars(pasted, await areasServed(trx, kitchen));
    if (parsed.problems.some(({ code }) => code === 'too_many_rows'))
      throw new Refusal('too_many_rows');

    const running = await runningRegulars(trx, kitchenId, today(ctx));
    const people = new Map<string, v.InferOutput<typeof row>>();
    for (const regular of parsed.rows) {
      // A notebook often has the same person once under lunch and once under dinner.
      const identity = identityOf(regular);
      const earlier = people.get(identity) ?? regular;
      people.set(identity, {
        ...earlier,
        meals: inMealOrder([...earlier.meals, ...regular.meals]),
        known: running.has(identity),
      });
    }
    const rows = [...people.values()];
    const fresh = rows.filter(({ known }) => !known);
    checkRoomFor(running.size + fresh.length);

    const saves = !dryRun && parsed.problems.length === 0 && fresh.length > 0;
    if (saves)
      await trx
        .insertInto('requests')
        .values(fresh.map((regular) => newPlan(ctx, kitchenId, regular, today(ctx))))
        .execute();
    return { rows, problems: parsed.problems, added: saves ? fresh.length : 0 };
  });
