import {
  addDays,
  addMonths,
  lastPlannableDay,
  laterOf,
  planMonth,
  type IsoDate,
} from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../api/clock';
import { useTally, type Party, type PlanRequest } from '../api/plans';
import { useTranslation } from '../i18n/i18n';
import { Calendar, firstOfMonth } from '../ui/calendar';
import { Card } from '../ui/card';
import { Divider, Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { MealLine } from './meal-line';
import { NoAnswer } from './query-state';
import { StateMark, TallyCard } from './tally-card';

/** A plan's calendar, the chosen day's meals and the tally: the same for the diner and the cook. */
export function PlanMonth({ party, request }: { party: Party; request: PlanRequest }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const min = request.startDate;
  const max = laterOf(min, request.lastDay ?? lastPlannableDay(today));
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
