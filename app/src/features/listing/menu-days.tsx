import { useSelector } from '@tanstack/react-form';
import { cleanText, days, limits, type Day, type Menu } from '@tiffin/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';
import type { ListingForm } from './listing-values';

const hasDishes = (menu: Menu, day: Day) =>
  menu.some((cell) => cell.day === day && cleanText(cell.text) !== '');

export function DayCount({ form }: { form: ListingForm }): ReactNode {
  const { t } = useTranslation();
  const filled = useSelector(
    form.api.store,
    ({ values }) => days.filter((day) => hasDishes(values.menu, day)).length,
  );
  return filled < limits.menuDays ? (
    <Badge label={t('listing.daysFilled', { filled, needed: limits.menuDays })} />
  ) : (
    <Badge tone="success" icon="check" label={t('listing.daysEnough', { filled })} />
  );
}

const marks = {
  empty: { name: 'minus', color: 'muted' },
  filled: { name: 'check', color: 'success' },
  faulty: { name: 'warning', color: 'danger' },
} as const;

export function DayTab({
  form,
  day,
  selected,
  onPress,
}: {
  form: ListingForm;
  day: Day;
  selected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = useSelector(form.api.store, ({ values }) => {
    const faults = form.faultsOf(values);
    if (values.menu.some((cell, index) => cell.day === day && `menu.${index}.text` in faults))
      return 'faulty';
    return hasDishes(values.menu, day) ? 'filled' : 'empty';
  });
  const name = t(`common.day.${day}`);
  const spoken = {
    empty: name,
    filled: t('listing.dayFilled', { day: name }),
    faulty: t('listing.dayFaulty', { day: name }),
  };
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={spoken[state]}
      onPress={onPress}
      style={[styles.day, { backgroundColor: colors[selected ? 'accent' : 'sunken'] }]}
    >
      <Text preset="caption" color={selected ? 'onAccent' : 'text'} maxScale={1.3} bold center>
        {t(`common.dayShort.${day}`)}
      </Text>
      <Icon name={marks[state].name} size={14} color={selected ? 'onAccent' : marks[state].color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: size.controlRadius,
  },
});
