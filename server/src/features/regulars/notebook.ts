import { limits, matchKey, type IsoDate, type Meal } from '@tiffin/core';
import type { Insertable } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { newId } from '../../db/ids';
import type { Tables } from '../../db/tables';
import { Refusal } from '../../refusal';
import { allAreas, type Area } from '../areas/areas';
import type { Kitchen } from '../listings/kitchens';
import { versionsOf } from '../listings/revisions';
import { openOn } from '../month/schedule';
import { startingOn } from '../requests/hand-over';
import { mealColumns, type RequestRow } from '../requests/rows';

// A regular is a plan without a user, so skips, tallies and endings need no code of their own.

export interface Regular {
  name: string;
  phone?: string | null;
  areaId: string;
  address: string;
  meals: Meal[];
}

/** Two people can share a phone or a name, but hardly both. */
export const identityOf = ({ name, phone, areaId, address }: Omit<Regular, 'meals'>): string =>
  JSON.stringify([matchKey(name), phone ?? [areaId, matchKey(address)]]);

/** From each running regular's identity to their plan's id. */
export async function runningRegulars(
  db: Db,
  kitchenId: string,
  day: IsoDate,
): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('requests')
    .select(['id', 'name', 'regularPhone as phone', 'areaId', 'addressNotes as address'])
    .where(openOn(kitchenId, day))
    .where('userId', 'is', null)
    .execute();
  return new Map(rows.map((row) => [identityOf(row), row.id]));
}

export async function areasServed(db: Db, kitchen: Kitchen): Promise<Area[]> {
  const { newest, live } = await versionsOf(db, kitchen);
  const served = [...newest.listing.areaIds, ...(live?.listing.areaIds ?? [])];
  return (await allAreas(db)).filter(({ id }) => served.includes(id));
}

export const detailsOf = ({
  name,
  phone,
  areaId,
  address,
}: Regular): Pick<RequestRow, 'name' | 'regularPhone' | 'areaId' | 'addressNotes'> => ({
  name,
  regularPhone: phone ?? null,
  areaId,
  addressNotes: address,
});

export const newPlan = (
  ctx: Context,
  kitchenId: string,
  regular: Regular,
  startDate: IsoDate,
  id = newId(),
): Insertable<Tables['requests']> => ({
  id,
  kitchenId,
  ...detailsOf(regular),
  ...mealColumns(regular.meals),
  ...startingOn(startDate),
  createdAt: ctx.now(),
  updatedAt: ctx.now(),
});

export function checkRoomFor(count: number): void {
  if (count > limits.regularsPerKitchen) throw new Refusal('too_many_regulars');
}
