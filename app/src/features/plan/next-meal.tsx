import type { ReactNode } from 'react';
import { useNow, useToday } from '../../api/clock';
import type { PlanRequest } from '../../api/plans';
import { useApiQuery } from '../../api/queries';
import { mealIcons } from '../../components/meal-icons';
import { Cutoff, MealLine } from '../../components/meal-line';
import { SkipButton } from '../../components/skips';
import { formatRelativeDay, formatSlot } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Divider, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The next meal that can still be skipped, and what stands between now and then. */
export function NextMeal({ request: { id, kitchenName } }: { request: PlanRequest }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = useToday();
  const coming = useApiQuery({
    key: ['diner', 'coming', id],
    stored: true,
    call: (api) => api.GET('/requests/{id}/coming', { params: { path: { id } } }),
  });
  const meals = coming.data?.meals.filter(({ date }) => date >= today) ?? [];
  // A skipped meal keeps its place, so that a second tap restores it and does not skip another.
  const next = meals.find((meal) => meal.cutoffAt > now && meal.state !== 'closed');
  const cooking = meals.findLast((meal) => meal.cutoffAt <= now && meal.state === 'due');
  const nextDue =
    next?.state === 'skipped'
      ? meals.find((meal) => meal.cutoffAt > now && meal.state === 'due')
      : undefined;
  const isOpenOn = (date: string) =>
    meals.some((meal) => meal.date === date && meal.state !== 'closed');
  const closed = meals
    .filter(({ state }) => state === 'closed')
    .map((slot) =>
      isOpenOn(slot.date) ? formatSlot(slot, today) : formatRelativeDay(slot.date, today),
    );
  if (!next && !cooking && closed.length === 0) return null;

  return (
    <Card flush testID="next-meal">
      {next && (
        <Card tone="accent" style={{ borderRadius: 0 }}>
          <Stack gap={2}>
            <Text
              preset="small"
              color="muted"
              heading={2}
            >{`${t('plan.nextMeal')} · ${kitchenName}`}</Text>
            <Row gap={6}>
              <Icon name={mealIcons[next.meal]} color="accent" />
              <Text color="accent" bold>
                {formatSlot(next, today)}
              </Text>
            </Row>
            <Text
              preset={next.dish.length > 48 ? 'name' : 'section'}
              style={next.state === 'skipped' && { textDecorationLine: 'line-through' }}
            >
              {next.dish}
            </Text>
            {next.state === 'skipped' ? (
              <Text preset="label" color="pending">
                {t('plan.state.skipped')}
              </Text>
            ) : (
              <Cutoff meal={next} />
            )}
          </Stack>
          <SkipButton
            party="diner"
            requestId={id}
            slot={next}
            skipped={next.state === 'skipped'}
            skipLabel={t('plan.skipThis')}
          />
        </Card>
      )}
      {[cooking, nextDue].map(
        (meal) =>
          meal && (
            <Stack key={meal.date + meal.meal} style={{ padding: 16 }}>
              <MealLine party="diner" requestId={id} meal={meal} />
            </Stack>
          ),
      )}
      {closed.length > 0 && (
        <>
          <Divider />
          <Text preset="small" color="pending" style={{ padding: 16 }}>
            {t('plan.closedSoon', {
              days: [...new Set(closed)].join('; '),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}
