import { dayOf, days, dishFor, menuColumns, type Day, type Meal, type Offer } from '@tiffin/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../api/clock';
import { useTranslation } from '../i18n/i18n';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { size, useTheme } from '../ui/theme';
import { mealIcons } from './meal-icons';

const dayWidth = 52;
const characterWidth = 7.5;
const mostLines = 6;

/** Whether no word would break, and no cell would grow into a tower. */
function fitsColumns({ menu }: Offer, columnWidth: number) {
  const perLine = columnWidth / characterWidth;
  return menu.every(
    ({ text }) =>
      text.length <= perLine * mostLines &&
      text.split(/\s/).every((word) => word.length <= perLine),
  );
}

/** The week, with days as rows and meals as columns. It stacks by day where columns would not read. */
export function MenuGrid({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { colors, largeText } = useTheme();
  const today = dayOf(useToday());
  const columns = menuColumns(offer);
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * size.gutter - dayWidth;
  const stacked = largeText || !fitsColumns(offer, width / columns.length - 12);

  const cell = (day: Day, meal: Meal) => {
    const dish = dishFor(offer.menu, day, meal);
    const words = dish ?? t('browse.notServed');
    return (
      <View
        key={meal}
        accessible
        role="cell"
        aria-label={t('browse.menuCell', {
          day: t(`common.day.${day}`),
          meal: t(`common.meal.${meal}`),
          dish: words,
        })}
        style={!stacked && styles.cell}
      >
        {stacked && <MealName meal={meal} />}
        <Text
          preset="small"
          color={dish ? 'text' : 'muted'}
          style={!dish && { fontStyle: 'italic' }}
        >
          {words}
        </Text>
      </View>
    );
  };

  return (
    <Card flush role="table" aria-label={t('browse.menu')}>
      {!stacked && (
        <Row aria-hidden gap={0} style={{ paddingLeft: dayWidth, backgroundColor: colors.sunken }}>
          {columns.map((meal) => (
            <View key={meal} style={styles.cell}>
              <MealName meal={meal} />
            </View>
          ))}
        </Row>
      )}
      {days.map((day, index) => (
        <Stack
          key={day}
          role="row"
          gap={stacked ? 8 : 0}
          style={[
            stacked ? styles.stackedDay : styles.gridDay,
            index > 0 && { borderTopWidth: 1, borderColor: colors.line },
            day === today && { backgroundColor: colors.accentTint },
          ]}
        >
          <View role="rowheader" style={!stacked && styles.dayName}>
            <Text
              preset={stacked ? 'name' : 'label'}
              color={day === today ? 'accent' : 'text'}
              bold
            >
              {stacked ? t(`common.day.${day}`) : t(`common.dayShort.${day}`)}
              {stacked && day === today && ` · ${t('common.today')}`}
            </Text>
          </View>
          {columns.map((meal) => cell(day, meal))}
        </Stack>
      ))}
    </Card>
  );
}

function MealName({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <Icon name={mealIcons[meal]} size={14} color="muted" />
      <Text preset="caption" color="muted">
        {t(`common.meal.${meal}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  gridDay: { flexDirection: 'row' },
  stackedDay: { padding: 12 },
  dayName: { width: dayWidth, paddingVertical: 10, paddingLeft: 10 },
  cell: { flex: 1, paddingVertical: 10, paddingRight: 12 },
});
