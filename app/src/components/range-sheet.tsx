import { inMealOrder, lastPlannableDay, type IsoDate, type Meal } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../api/clock';
import type { ApiMutation } from '../api/mutations';
import { useOnline } from '../api/query-client';
import { formatRange } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { Calendar, extendRange, type DateRange } from '../ui/calendar';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { MealChips } from './choice-chips';
import { ErrorNotice } from './errors';
import { WriteButton } from './write-button';

/** Takes these meals off, or puts them back. */
export interface RangeChange extends DateRange {
  meals: Meal[];
  off: boolean;
}

interface Props {
  title: string;
  meals: readonly Meal[];
  lastDay?: IsoDate | null;
  offLabel: string;
  backLabel: string;
  change: ApiMutation<RangeChange, unknown>;
  onClose: () => void;
}

/** Picks days and meals: a diner's time away, or a kitchen's closed days. */
export function RangeSheet({
  title,
  meals: offered,
  lastDay,
  offLabel,
  backLabel,
  change,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const online = useOnline();
  const [range, setRange] = useState<DateRange>();
  const [meals, setMeals] = useState([...offered]);
  const action = (off: boolean) => ({
    disabled: !range || meals.length === 0,
    busy: change.isPending && change.variables.off === off,
    onPress() {
      if (range)
        change.mutate({ ...range, meals: inMealOrder(meals), off }, { onSuccess: onClose });
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={change.error} />
          <Text preset="label" color="muted" center aria-live="polite">
            {!online
              ? t('common.needsConnection')
              : range
                ? formatRange(range)
                : t('plan.rangeHint')}
          </Text>
          <WriteButton label={offLabel} {...action(true)} />
          <WriteButton label={backLabel} variant="quiet" {...action(false)} />
        </>
      }
    >
      {offered.length > 1 && (
        <MealChips
          hideLabel
          label={t('common.meals')}
          offered={offered}
          value={meals}
          onPick={setMeals}
          error={meals.length === 0 ? t('fieldErrors.meals_required') : undefined}
        />
      )}
      <Calendar
        today={today}
        min={today}
        max={lastDay ?? lastPlannableDay(today)}
        selected={range}
        onPick={(date) => setRange(extendRange(range, date))}
      />
    </Sheet>
  );
}
