import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

/** Bars from zero, longest first, each with its name and number. */
export function BarChart({ bars }: { bars: { name: string; value: number }[] }): ReactNode {
  const { colors } = useTheme();
  const most = Math.max(1, ...bars.map(({ value }) => value));
  return [...bars]
    .sort((a, b) => b.value - a.value)
    .map(({ name, value }) => (
      <Stack key={name} gap={4}>
        <Row spread>
          <Text preset="small">{name}</Text>
          <Text preset="label" style={{ flexShrink: 0 }}>
            {value}
          </Text>
        </Row>
        <View style={{ borderRadius: 4, backgroundColor: colors.sunken }}>
          <View
            style={{
              width: `${(100 * value) / most}%`,
              height: 8,
              borderRadius: 4,
              backgroundColor: colors.accent,
            }}
          />
        </View>
      </Stack>
    ));
}

export function WeekChart({ weeks }: { weeks: { from: string; requests: number }[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const most = Math.max(1, ...weeks.map(({ requests }) => requests));
  // Twelve numbers of three digits do not fit side by side.
  const labelled = (requests: number) => most < 100 || requests === most;
  return (
    <Stack gap={4}>
      <Row gap={4} align="flex-end">
        {weeks.map(({ from, requests }) => (
          <Stack
            key={from}
            accessible
            role="img"
            aria-label={t('review.weekOf', { date: formatDate(from), number: requests })}
            gap={2}
            grow
          >
            {labelled(requests) && (
              <Text
                preset="caption"
                color="muted"
                maxScale={1}
                center
                style={{ marginHorizontal: -12, maxWidth: 80 }}
              >
                {requests}
              </Text>
            )}
            <View
              style={{
                height: Math.max(2, (120 * requests) / most),
                borderTopLeftRadius: 4,
                borderTopRightRadius: 4,
                backgroundColor: colors[requests > 0 ? 'accent' : 'line'],
              }}
            />
          </Stack>
        ))}
      </Row>
      <Row spread aria-hidden>
        {[weeks[0], weeks.at(-1)].map(
          (week, index) =>
            week && (
              <Text key={index} preset="caption" color="muted">
                {formatDate(week.from)}
              </Text>
            ),
        )}
      </Row>
    </Stack>
  );
}
