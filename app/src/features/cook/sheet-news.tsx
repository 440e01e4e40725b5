import { changesSince, type MealChange, type SheetLook } from '@tiffin/core/sheet-changes';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import type { DaySheet, Delivery } from '../../api/cook-sheet';
import { readDraft, saveDraft } from '../../api/drafts';
import { formatDate, formatList, formatMeals } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Notice } from '../../ui/notice';
import { customerName } from './customer-name';

const namesShown = 5;

function namesOf(people: readonly Delivery[]) {
  const names = people.slice(0, namesShown).map(({ name, phone }) => customerName(name, phone));
  const number = people.length - names.length;
  return formatList(number > 0 ? [...names, t('cook.today.others', { number })] : names);
}

const describe = ({ meal, before, now, added, skipped, gone }: MealChange<Delivery>) =>
  [
    t('cook.today.change', { meal: t(`common.meal.${meal}`), before, now }),
    added.length > 0 && t('cook.today.changeAdded', { names: namesOf(added) }),
    skipped.length > 0 && t('cook.today.changeSkipped', { names: namesOf(skipped) }),
    gone > 0 && t('cook.today.changeGone', { count: gone }),
  ]
    .filter(Boolean)
    .join(' · ');

interface Props {
  sheet: DaySheet;
  look: SheetLook;
  onSeen: () => void;
}

export function Changes({ sheet, look, onSeen }: Props): ReactNode {
  useTranslation();
  const changes = changesSince(look, sheet.meals);
  if (changes.length === 0) return null;
  return (
    <Notice
      live
      tone="pending"
      icon="bell"
      title={t('cook.today.changed')}
      message={changes.map(describe).join('\n')}
      action={{ label: t('cook.gotIt'), onPress: onSeen }}
    />
  );
}

const seenKey = ['owner', 'departures'] as const;

/** Customers who erased their account. Each stays until she has read it, for a week at most. */
export function Departures({ departures }: Pick<DaySheet, 'departures'>): ReactNode {
  useTranslation();
  const [seen, setSeen] = useState(() => readDraft(seenKey, v.array(v.string())) ?? []);
  function dismiss(id: string) {
    saveDraft(seenKey, [...seen, id]);
    setSeen([...seen, id]);
  }
  return departures
    .filter(({ id }) => !seen.includes(id))
    .map(({ id, date, areaName, meals }) => (
      <Notice
        key={id}
        icon="user"
        title={t('cook.today.left', { date: formatDate(date) })}
        message={t('cook.today.leftHint', { meals: formatMeals(meals), area: areaName })}
        action={{ label: t('cook.gotIt'), onPress: () => dismiss(id) }}
      />
    ));
}
