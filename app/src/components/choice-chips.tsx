import type { Meal } from '@tiffin/core';
import type { ReactNode } from 'react';
import type { Area } from '../api/kitchens';
import { useTranslation } from '../i18n/i18n';
import { Chip, ChipGroup } from '../ui/chip';
import { Field, type FieldProps } from '../ui/field';
import type { BoundField } from './form-fields';
import { mealIcons } from './meal-icons';

export const toggled = <T,>(chosen: readonly T[], item: T): T[] =>
  chosen.includes(item) ? chosen.filter((other) => other !== item) : [...chosen, item];

type Props<Value> = FieldProps & Pick<BoundField<Value>, 'value' | 'onPick'>;

export function MealChips({
  offered,
  value,
  onPick,
  label,
  hideLabel,
  error,
}: Props<Meal[]> & { offered: readonly Meal[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={label} hideLabel={hideLabel} error={error}>
      <ChipGroup label={label}>
        {offered.map((meal) => (
          <Chip
            key={meal}
            icon={mealIcons[meal]}
            label={t(`common.meal.${meal}`)}
            selected={value.includes(meal)}
            onPress={() => onPick(toggled(value, meal))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function AreaChoice({
  areas,
  value,
  onPick,
  label,
  error,
}: Props<string> & { areas: readonly Area[] }): ReactNode {
  return (
    <Field label={label} error={error}>
      <ChipGroup role="radiogroup" label={label}>
        {areas.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === value}
            onPress={() => onPick(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
