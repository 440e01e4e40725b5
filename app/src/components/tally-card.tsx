import { mealStates, type MealState } from '@tiffin/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlanRequest, Tally } from '../api/plans';
import { formatDate, formatRange } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { shareOrCopy } from './sharing';

/** A dot, a ring and a dash, so that colour is not the only difference. */
export function StateMark({ state }: { state: MealState }): ReactNode {
  const { colors } = useTheme();
  const looks = {
    due: { height: 8, backgroundColor: colors.success },
    skipped: { height: 8, borderWidth: 2, borderColor: colors.pending },
    closed: { height: 3, backgroundColor: colors.muted },
  };
  return <View style={[{ width: 8, borderRadius: 4 }, looks[state]]} />;
}

export function TallyCard({ tally, request }: { tally: Tally; request: PlanRequest }): ReactNode {
  const { t } = useTranslation();
  const title = t('plan.tally', { range: formatRange(tally) });

  function share() {
    const lines = mealStates.map((state) => {
      const named = state === 'due' ? [] : tally.meals.filter((meal) => meal.state === state);
      const days = named.map(
        ({ date, meal }) =>
          `\n  ${t('common.slot', { day: formatDate(date), meal: t(`common.meal.${meal}`) })}`,
      );
      return `${t(`plan.state.${state}`)}: ${tally[state]}${days.join('')}`;
    });
    void shareOrCopy(
      [request.kitchenName, request.name, title, ...lines].filter(Boolean).join('\n'),
    );
  }

  return (
    <Card gap={0} testID="tally" style={{ paddingTop: 4 }}>
      <Row spread style={{ marginRight: -12 }}>
        <Text preset="name" heading={2}>
          {title}
        </Text>
        <IconButton icon="share" label={t('plan.shareTally')} onPress={share} />
      </Row>
      <Row wrap spread gap={16}>
        {mealStates.map((state) => (
          <Stack key={state} gap={0} style={{ maxWidth: '100%' }}>
            <Text preset="title">{tally[state]}</Text>
            <Row gap={6}>
              <StateMark state={state} />
              <Text preset="small" color="muted">
                {t(`plan.state.${state}`)}
              </Text>
            </Row>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
