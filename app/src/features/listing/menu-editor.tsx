import { useSelector } from '@tanstack/react-form';
import { cleanText, days, dishFor, limits, meals, type Day, type Menu } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormText } from '../../components/form-fields';
import { mealIcons } from '../../components/meal-icons';
import { useTranslation } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { allCells, type ListingForm } from './listing-values';
import { PasteMenuSheet } from './paste-menu-sheet';

const hasDishes = (menu: Menu, day: Day) =>
  menu.some((cell) => cell.day === day && cleanText(cell.text) !== '');

/** One day at a time, with full-width fields. */
export function MenuEditor({ form }: { form: ListingForm }): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState<Day>('mon');
  const [pasting, setPasting] = useState(false);
  const [unread, setUnread] = useState<string[]>([]);
  const index = days.indexOf(day);
  const previous = days[index - 1];
  const next = days[index + 1];

  function replaceMenu(menu: Menu, message: string) {
    const before = form.api.state.values.menu;
    form.api.setFieldValue('menu', allCells(menu));
    showToast(message, {
      label: t('common.undo'),
      onPress: () => form.api.setFieldValue('menu', before),
    });
  }

  function copyDay(from: Day) {
    const { menu } = form.api.state.values;
    replaceMenu(
      menu.map((cell) =>
        cell.day === day ? { ...cell, text: dishFor(menu, from, cell.meal) ?? '' } : cell,
      ),
      t('common.copied'),
    );
  }

  return (
    <Section
      title={t('listing.menu')}
      hint={t('listing.menuHint')}
      action={<DayCount form={form} />}
    >
      <Button
        variant="secondary"
        icon="paste"
        label={t('listing.paste')}
        onPress={() => setPasting(true)}
      />
      {unread.length > 0 && (
        <Notice
          tone="pending"
          title={t('listing.pasteUnread')}
          message={unread.join('\n')}
          action={{ label: t('common.done'), onPress: () => setUnread([]) }}
        />
      )}
      <Row role="tablist" aria-label={t('listing.menuDay')} gap={2} align="stretch">
        {days.map((each) => (
          <DayTab
            key={each}
            form={form}
            day={each}
            selected={each === day}
            onPress={() => setDay(each)}
          />
        ))}
      </Row>
      {meals.map((meal, column) => (
        <FormText
          key={day + meal}
          form={form}
          name={`menu[${index * meals.length + column}].text`}
          label={t('listing.cell', { day: t(`common.day.${day}`), meal: t(`common.meal.${meal}`) })}
          icon={mealIcons[meal]}
          limit={limits.dish}
        />
      ))}
      <Row wrap spread>
        <Button
          variant="quiet"
          compact
          icon="copy"
          label={t('listing.copyPrevious')}
          disabled={!previous}
          onPress={() => copyDay(previous ?? day)}
        />
        <Button
          variant="secondary"
          compact
          label={t('listing.nextDay')}
          onPress={() => setDay(next ?? 'mon')}
        />
      </Row>
      {pasting && (
        <PasteMenuSheet
          current={form.api.state.values.menu}
          onClose={() => setPasting(false)}
          onRead={(menu, lines) => {
            setUnread(lines);
            replaceMenu(menu, t('listing.pasted'));
          }}
        />
      )}
    </Section>
  );
}

function DayCount({ form }: { form: ListingForm }) {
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

function DayTab({
  form,
  day,
  selected,
  onPress,
}: {
  form: ListingForm;
  day: Day;
  selected: boolean;
  onPress: () => void;
}) {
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
