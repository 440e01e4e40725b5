import { meals } from '@tiffin/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../api/clock';
import type { DaySheet } from '../../api/cook-sheet';
import { formatRelativeDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

interface LineProps {
  label: string;
  cells: readonly (string | number)[];
  kind?: 'head' | 'total';
}

function Line({ label, cells, kind }: LineProps) {
  const { colors } = useTheme();
  const isHead = kind === 'head';
  return (
    <Row
      role="row"
      gap={4}
      style={[
        { padding: 8, borderTopWidth: kind ? 0 : 1, borderColor: colors.line },
        kind === 'total' && { borderRadius: 12, backgroundColor: colors.accentTint },
      ]}
    >
      <Text
        role={isHead ? 'columnheader' : 'rowheader'}
        preset="label"
        color={isHead ? 'muted' : 'text'}
        maxScale={1.3}
        style={{ flex: 1.4 }}
      >
        {label}
      </Text>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={isHead ? 'columnheader' : 'cell'}
          preset={isHead ? 'label' : 'name'}
          color={isHead || cell === 0 ? 'muted' : 'text'}
          maxScale={isHead ? 1 : 1.5}
          style={{ flex: 1, textAlign: 'right' }}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
}

/** Seven days of counts and their totals, to shop by. */
export function WeekSheet({ sheet, onClose }: { sheet: DaySheet; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { week } = sheet;
  const columns = meals
    .map((meal) => ({ meal, total: week.reduce((sum, day) => sum + day[meal], 0) }))
    .filter(
      ({ meal, total }) => total > 0 || sheet.meals.some((on) => on.meal === meal && on.dish),
    );
  const title = t('cook.today.weekTitle');
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="table" aria-label={title}>
        <Line
          kind="head"
          label={t('cook.today.day')}
          cells={columns.map(({ meal }) => t(`common.meal.${meal}`))}
        />
        {week.map((day) => (
          <Line
            key={day.date}
            label={formatRelativeDay(day.date, today)}
            cells={columns.map(({ meal }) => day[meal])}
          />
        ))}
        <Line
          kind="total"
          label={t('cook.today.weekTotal')}
          cells={columns.map(({ total }) => total)}
        />
      </View>
    </Sheet>
  );
}
