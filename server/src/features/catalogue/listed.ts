import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../../db/tables';

type Kitchens = ExpressionBuilder<Tables, 'kitchens'>;

/** Listed, or only paused: what a kitchen's own diners go by. */
export const isListedOrPaused = (eb: Kitchens): Expression<SqlBool> =>
  eb.and([
    eb('kitchens.hiddenNote', 'is', null),
    eb('kitchens.removedAt', 'is', null),
    eb.exists(
      eb
        .selectFrom('revisionAreas')
        .innerJoin('areas', 'areas.id', 'revisionAreas.areaId')
        .select('areas.id')
        .whereRef('revisionAreas.revisionId', '=', 'kitchens.liveRevisionId')
        .where('areas.active', '=', 1),
    ),
  ]);

/** The one meaning of "listed". Anything else is 404 to the public. */
export const isListed = (eb: Kitchens): Expression<SqlBool> =>
  eb.and([eb('kitchens.paused', '=', 0), isListedOrPaused(eb)]);
