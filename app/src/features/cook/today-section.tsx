import { timeAt, type IsoDate, type Meal, type Slot } from '@tiffin/core';
import { lookAt } from '@tiffin/core/sheet-changes';
import { useState, type ReactNode } from 'react';
import { useNow, useToday } from '../../api/clock';
import { useWaitingRequests } from '../../api/cook-requests';
import { useSheet, type SheetMeal } from '../../api/cook-sheet';
import { useManagedKitchen } from '../../api/managed-kitchen';
import { QueryList } from '../../components/query-list';
import { usableData } from '../../components/query-state';
import { useGo } from '../../components/routes';
import { formatFullDate } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen-frame';
import { DayPicker } from './day-picker';
import { deliveryItems, DeliveryRow } from './delivery-row';
import { MealCounts } from './meal-counts';
import { mealsOnMenu } from './sheet-export';
import { Changes, Departures } from './sheet-news';
import { SheetTools } from './sheet-tools';
import { StandingNotice } from './standing-notice';
import { useLastLook } from './use-last-look';
import { useSheetSkip } from './use-sheet-skip';
import { WaitingCard } from './waiting-card';

/** By these times a meal has gone out, and the next one is on her mind. */
const goneOutBy: Record<Meal, string> = { breakfast: '10:00', lunch: '15:00', dinner: '24:00' };

function likeliestMeal(meals: readonly SheetMeal[], time: string) {
  const eaten = meals.filter(({ count, skipped }) => count + skipped.length > 0);
  return eaten.find(({ meal }) => time < goneOutBy[meal]) ?? eaten.at(-1) ?? meals[0];
}

/** The request that has waited longest, so that it can be answered without leaving Today. */
function OldestRequest() {
  const { t } = useTranslation();
  const go = useGo();
  const requests = useWaitingRequests().data?.requests ?? [];
  const oldest = requests.at(-1);
  if (!oldest) return null;
  return (
    <Section title={t('cook.requests.waiting')}>
      <WaitingCard key={oldest.id} request={oldest} />
      {requests.length > 1 && (
        <Button
          variant="secondary"
          label={t('cook.requests.seeAll', { number: requests.length })}
          onPress={() => go.tab('MyKitchen', { section: 'requests' })}
        />
      )}
    </Section>
  );
}

function NobodyDue({ meal, isLive }: { meal: SheetMeal | undefined; isLive: boolean }) {
  const { t } = useTranslation();
  const go = useGo();
  if (meal?.closed) return <EmptyState drawing="calendar" title={t('cook.today.closedTitle')} />;
  if (!meal && isLive) return <EmptyState drawing="plate" title={t('cook.today.noMenu')} />;
  return (
    <EmptyState
      drawing="pot"
      title={t(meal ? 'cook.today.nobody' : 'cook.today.noMenuYet')}
      message={t('cook.today.nobodyHint')}
      action={{
        variant: 'secondary',
        icon: 'users',
        label: t('cook.today.toCustomers'),
        onPress: () => go.tab('MyKitchen', { section: 'customers' }),
      }}
    />
  );
}

export function TodaySection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const time = timeAt(useNow());
  // A day picked yesterday gives way to today, for a phone that is left open overnight.
  const [picked, setPicked] = useState<{ date: IsoDate; on: IsoDate }>();
  const date = picked?.on === today ? picked.date : today;
  const [pickedMeal, setPickedMeal] = useState<Slot>();

  const kitchen = useManagedKitchen().data;
  // Offline the listing is unknown, and the stored sheet must still show.
  const isLive = kitchen?.live !== null;
  const query = useSheet(date);
  const sheet = usableData(query);
  const { look, amend } = useLastLook(sheet);
  const skip = useSheetSkip(amend);

  const meals = sheet ? mealsOnMenu(sheet) : [];
  const shown =
    meals.find(({ meal }) => pickedMeal?.date === date && pickedMeal.meal === meal) ??
    likeliestMeal(meals, date === today ? time : '00:00');
  const items = shown ? deliveryItems(shown) : [];

  return (
    <QueryList
      {...frame}
      query={query}
      items={items}
      gap={6}
      keyOf={({ delivery }) => delivery.requestId}
      header={
        <>
          {kitchen && <StandingNotice kitchen={kitchen} />}
          {isLive && (
            <DayPicker
              label={t('cook.today.day')}
              date={date}
              onChange={(next) => setPicked({ date: next, on: today })}
            />
          )}
          {shown && (
            <MealCounts
              meals={meals}
              chosen={shown.meal}
              onChoose={(meal) => setPickedMeal({ date, meal })}
            />
          )}
          {sheet && look && (
            <Changes
              sheet={sheet}
              look={look}
              onSeen={() => amend(date, () => lookAt(sheet.meals))}
            />
          )}
          {sheet && <Departures departures={sheet.departures} />}
          {date === today && <OldestRequest />}
          {sheet && isLive && <SheetTools sheet={sheet} />}
          {shown && items.length > 0 && (
            <Section
              title={t('cook.today.listTitle', { meal: t(`common.meal.${shown.meal}`) })}
              hint={formatFullDate(date)}
            />
          )}
        </>
      }
      renderItem={(item) => {
        if (!shown) return null;
        const { delivery, skipped } = item;
        const toggle = () => skip.mutate({ delivery, date, meal: shown.meal, skipped: !skipped });
        return (
          <DeliveryRow
            {...item}
            meal={shown.meal}
            busy={skip.isPending && skip.variables.delivery.requestId === delivery.requestId}
            onToggle={date < today ? undefined : toggle}
          />
        );
      }}
      empty={<NobodyDue meal={shown} isLive={isLive} />}
    />
  );
}
