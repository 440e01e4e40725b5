import type { Context } from '../../context';
import { catalogueCache } from '../catalogue/cache';
import { listedCards } from '../catalogue/catalogue';
import { allAreas, type Area } from './areas';

type Coverage = (Area & { kitchens: number; wouldHide: number })[];

/** Each area with its listed kitchens, and how many of those serve nowhere else. */
async function countKitchens(ctx: Context): Promise<Coverage> {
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

const remember = catalogueCache<Coverage>(1, () => 1);

export const areaCoverage = (ctx: Context): Promise<Coverage> =>
  remember(ctx, 'all', () => countKitchens(ctx));
