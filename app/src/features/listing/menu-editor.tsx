import { days, dishFor, limits, meals, type Day, type Menu } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { FormText } from '../../components/form-fields';
import { mealIcons } from '../../components/meal-icons';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Row, Section } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { allCells, type ListingForm } from './listing-values';
import { DayCount, DayTab } from './menu-days';
import { PasteMenuSheet } from './paste-menu-sheet';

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
