import type { Context } from '../../context';
import { listedCards } from '../catalogue/catalogue';
import { allAreas, type Area } from './areas';

/** Each area with its listed kitchens, and how many of those serve nowhere else. */
export async function areaCoverage(
  ctx: Context,
): Promise<(Area & { kitchens: number; wouldHide: number })[]> {
  const areas = new Map(
    (await allAreas(ctx.db)).map((area) => [area.id, { ...area, kitchens: 0, wouldHide: 0 }]),
  );
  for (const { areaIds } of await listedCards(ctx)) {
    for (const area of areaIds.flatMap((id) => areas.get(id) ?? [])) {
      area.kitchens += 1;
      if (areaIds.length === 1) area.wouldHide += 1;
    }
  }
  return [...areas.values()];
}
