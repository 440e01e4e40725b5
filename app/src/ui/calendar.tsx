import { addDays, addMonths, datesFrom, days, mondayOf, type IsoDate } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFullDate, formatMonth } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { size, useTheme } from './theme';

export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

interface Props {
  today: IsoDate;
  selected?: IsoDate | DateRange;
  onPick: (date: IsoDate) => void;
  min?: IsoDate;
  max?: IsoDate;
  /** Draws a day as out of bounds, though it can still be picked to learn why. */
  isMuted?: (date: IsoDate) => boolean;
  /** Small marks below a day's number. `describeDay` says the same to a screen reader. */
  renderDay?: (date: IsoDate) => ReactNode;
  describeDay?: (date: IsoDate) => string | undefined;
  /** Gets the first day of the month that is now shown. */
  onMonthChange?: (first: IsoDate) => void;
}

/** The range after a tap: the first tap starts one, and a second on a later day ends it. */
export function extendRange(range: DateRange | undefined, date: IsoDate): DateRange {
  return range && range.from === range.to && date > range.from
    ? { from: range.from, to: date }
    : { from: date, to: date };
}

export const firstOfMonth = (date: IsoDate): IsoDate => `${date.slice(0, 8)}01`;
/** Seven columns must fit 320 points. */
const maxScale = 1.4;

export function Calendar({
  today,
  selected,
  onPick,
  min,
  max,
  isMuted,
  renderDay,
  describeDay,
  onMonthChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const range = typeof selected === 'string' ? { from: selected, to: selected } : selected;
  const [first, setFirst] = useState(
    firstOfMonth(range?.from ?? (min && min > today ? min : max && max < today ? max : today)),
  );
  const last = addDays(addMonths(first, 1), -1);
  const mondays = datesFrom(mondayOf(first), last).filter((_, index) => index % 7 === 0);

  function turn(months: number) {
    setFirst(addMonths(first, months));
    onMonthChange?.(addMonths(first, months));
  }

  function cell(date: IsoDate) {
    if (date < first || date > last) return <View key={date} style={styles.day} />;
    const disabled = date < (min ?? date) || date > (max ?? date);
    const chosen = range !== undefined && date >= range.from && date <= range.to;
    const isEnd = date === range?.from || date === range?.to;
    const faint = disabled || isMuted?.(date) === true;
    return (
      <Tappable
        key={date}
        role="radio"
        aria-checked={chosen}
        aria-label={[formatFullDate(date), describeDay?.(date)].filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={() => onPick(date)}
        style={[
          styles.day,
          chosen &&
            range.from !== range.to && { backgroundColor: colors.accentTint, borderRadius: 0 },
          date === range?.from && styles.rangeStart,
          date === range?.to && styles.rangeEnd,
          disabled && { opacity: 0.5 },
        ]}
      >
        <View
          style={[
            styles.number,
            date === today && { borderColor: colors.accent },
            isEnd && { backgroundColor: colors.accent },
          ]}
        >
          <Text
            center
            bold={isEnd}
            maxScale={maxScale}
            color={isEnd ? 'onAccent' : faint ? 'muted' : 'text'}
            style={!faint && !isEnd && { fontWeight: '500' }}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
        {renderDay?.(date)}
      </Tappable>
    );
  }

  return (
    <Stack gap={0}>
      <Row spread>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          disabled={min !== undefined && min >= first}
          onPress={() => turn(-1)}
        />
        <Text preset="name" center maxScale={maxScale} aria-live="polite">
          {formatMonth(first)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          disabled={max !== undefined && max <= last}
          onPress={() => turn(1)}
        />
      </Row>
      <Row aria-hidden gap={0} style={{ paddingVertical: 4 }}>
        {days.map((day) => (
          <Text key={day} preset="caption" color="muted" center maxScale={1.2} style={{ flex: 1 }}>
            {t(`common.dayShort.${day}`)}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={formatMonth(first)}>
        {mondays.map((monday) => (
          <Row key={monday} gap={0} align="stretch">
            {datesFrom(monday, addDays(monday, 6)).map(cell)}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: 8,
  },
  rangeStart: { borderTopLeftRadius: 24, borderBottomLeftRadius: 24 },
  rangeEnd: { borderTopRightRadius: 24, borderBottomRightRadius: 24 },
  number: {
    width: 36,
    maxWidth: '100%',
    minHeight: 36,
    justifyContent: 'center',
    borderRadius: 19,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
