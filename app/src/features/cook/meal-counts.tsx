import type { Meal } from '@tiffin/core';
import type { ReactNode } from 'react';
import type { SheetMeal } from '../../api/cook-sheet';
import { mealIcons } from '../../components/meal-icons';
import { useTranslation } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';

interface Props {
  meals: readonly SheetMeal[];
  chosen: Meal | undefined;
  onChoose: (meal: Meal) => void;
}

/** The numbers that she cooks by. Choosing one lists its people below. */
export function MealCounts({ meals, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, largeText } = useTheme();
  return (
    <Stack gap={8} role="radiogroup" aria-label={t('cook.today.meals')}>
      {meals.map(({ meal, dish, closed, count, skipped }) => {
        const isChosen = meal === chosen;
        const dishText = <Text color={closed ? 'muted' : 'text'}>{dish}</Text>;
        return (
          <Tappable
            key={meal}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(meal)}
            style={{
              paddingHorizontal: size.gutter,
              paddingVertical: 12,
              borderRadius: size.radius,
              borderWidth: 1.5,
              borderColor: colors[isChosen ? 'accent' : 'line'],
              backgroundColor: colors[isChosen ? 'accentTint' : 'surface'],
            }}
          >
            <Row gap={12}>
              <Stack gap={2} grow>
                <Row gap={6} wrap>
                  <Icon name={mealIcons[meal]} color="accent" />
                  <Text preset="name">{t(`common.meal.${meal}`)}</Text>
                  {skipped.length > 0 && (
                    <Text preset="small" color="muted">
                      {t('cook.today.skippedCount', { number: skipped.length })}
                    </Text>
                  )}
                  {closed && (
                    <Badge tone="pending" icon="calendar-off" label={t('cook.today.closed')} />
                  )}
                </Row>
                {!largeText && dishText}
              </Stack>
              <Text
                testID={`count-${meal}`}
                preset="display"
                color={count === 0 ? 'muted' : 'accent'}
                maxScale={1.4}
                style={{ flexShrink: 0 }}
              >
                {count}
              </Text>
            </Row>
            {largeText && dishText}
          </Tappable>
        );
      })}
    </Stack>
  );
}
