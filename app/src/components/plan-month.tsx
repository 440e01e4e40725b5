import {
  addDays,
  addMonths,
  laterOf,
  limits,
  mealStates,
  planMonth,
  type IsoDate,
  type MealState,
} from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../api/clock';
import { useTally, type Party, type PlanRequest, type Tally } from '../api/plans';
import { formatDate, formatRange } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { IconButton } from '../ui/button';
import { Calendar, firstOfMonth } from '../ui/calendar';
import { Card } from '../ui/card';
import { Divider, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { MealLine } from './meal-line';
import { NoAnswer } from './query-state';
import { shareOrCopy } from './sharing';

/** A plan's calendar, the chosen day's meals and the tally: the same for the diner and the cook. */
export function PlanMonth({ party, request }: { party: Party; request: PlanRequest }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const min = request.startDate;
  const max = laterOf(min, request.lastDay ?? addDays(today, limits.planningDaysAhead));
  const withinPlan = (date: IsoDate) => (date > max ? max : laterOf(date, min));
  const [day, setDay] = useState(withinPlan(today));

  // A calendar month overlaps at most two plan months.
  const startOf = (date: IsoDate) => planMonth(min, withinPlan(date)).from;
  const first = firstOfMonth(day);
  const early = useTally(party, request.id, startOf(first));
  const late = useTally(party, request.id, startOf(addDays(addMonths(first, 1), -1)));
  const tallyOn = (date: IsoDate) => (startOf(date) === startOf(first) ? early : late);
  const mealsOn = (date: IsoDate) =>
    tallyOn(date).data?.meals.filter((meal) => meal.date === date) ?? [];
  const tally = tallyOn(day);

  return (
    <>
      <Card gap={8} style={{ paddingHorizontal: 8, paddingTop: 4 }}>
        <Calendar
          today={today}
          min={min}
          max={max}
          selected={day}
          onPick={setDay}
          onMonthChange={(month) => setDay(withinPlan(month))}
          describeDay={(date) =>
            mealsOn(date)
              .map(({ meal, state }) => `${t(`common.meal.${meal}`)}: ${t(`plan.state.${state}`)}`)
              .join(', ')
          }
          renderDay={(date) => (
            <Row gap={2} style={{ height: 8, marginTop: 1, marginBottom: 4 }}>
              {mealsOn(date).map(({ meal, state }) => (
                <StateMark key={meal} state={state} />
              ))}
            </Row>
          )}
        />
        <Divider />
        <Stack style={{ paddingHorizontal: 8, paddingTop: 4 }}>
          {mealsOn(day).map((meal) => (
            <MealLine
              key={meal.date + meal.meal}
              party={party}
              requestId={request.id}
              meal={meal}
            />
          ))}
          {tally.data && mealsOn(day).length === 0 && (
            <Text color="muted">{t('plan.noMeals')}</Text>
          )}
          {!tally.data && <NoAnswer query={tally} />}
        </Stack>
      </Card>
      {tally.data && <TallyCard tally={tally.data} request={request} />}
    </>
  );
}

/** A dot, a ring and a dash, so that colour is not the only difference. */
function StateMark({ state }: { state: MealState }) {
  const { colors } = useTheme();
  const looks = {
    due: { height: 8, backgroundColor: colors.success },
    skipped: { height: 8, borderWidth: 2, borderColor: colors.pending },
    closed: { height: 3, backgroundColor: colors.muted },
  };
  return <View style={[{ width: 8, borderRadius: 4 }, looks[state]]} />;
}

function TallyCard({ tally, request }: { tally: Tally; request: PlanRequest }) {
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
