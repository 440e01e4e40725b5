import { dateAt, timeAt } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useNow, useToday } from '../api/clock';
import type { Party, PlanMeal } from '../api/plans';
import { formatDay, formatSlot, formatTime } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { SkipButton } from './skips';

export function Cutoff({ meal }: { meal: PlanMeal }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const day = dateAt(meal.cutoffAt);
  const open = meal.cutoffAt > useNow();
  return (
    <Text preset="small" color="muted">
      {open
        ? t(day === today ? 'plan.skipByToday' : 'plan.skipByDay', {
            time: formatTime(timeAt(meal.cutoffAt)),
            day: formatDay(day),
          })
        : t('plan.tooLate')}
    </Text>
  );
}

/** One meal of a plan, with Skip or Restore while this side may still change it. */
export function MealLine({
  party,
  requestId,
  meal,
}: {
  party: Party;
  requestId: string;
  meal: PlanMeal;
}): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const today = useToday();
  const now = useNow();
  const { state } = meal;
  const changeable =
    state !== 'closed' && (party === 'owner' ? meal.date >= today : meal.cutoffAt > now);
  return (
    <Row wrap spread>
      <Stack gap={2} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 * fontScale }}>
        <Text preset="label" color="muted">
          {formatSlot(meal, today)}
        </Text>
        <Text style={state !== 'due' && { textDecorationLine: 'line-through' }}>{meal.dish}</Text>
        {state === 'due' ? (
          party === 'diner' && meal.date >= today && <Cutoff meal={meal} />
        ) : (
          <Badge
            tone={state === 'skipped' ? 'pending' : 'neutral'}
            icon={state === 'skipped' ? 'skip' : 'ban'}
            label={t(`plan.state.${state}`)}
          />
        )}
      </Stack>
      {changeable && (
        <SkipButton
          compact
          variant="secondary"
          party={party}
          requestId={requestId}
          slot={meal}
          skipped={state === 'skipped'}
        />
      )}
    </Row>
  );
}
