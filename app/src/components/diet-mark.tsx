import { diets, type Diet } from '@tiffin/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/i18n';
import { Path, Svg } from '../platform/svg';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

const marks = {
  veg: { color: 'success', shape: 'M4.5 8a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0' },
  nonveg: { color: 'nonVeg', shape: 'M8 4l4 7.5H4z' },
} as const;

/** India's official shape alone. Show it only beside the word. */
function DietShape({ diet }: { diet: Diet }): ReactNode {
  const { colors, fontScale } = useTheme();
  const color = colors[marks[diet].color];
  const side = 16 * Math.min(fontScale, 1.5);
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox="0 0 16 16">
        <Path
          d="M1 1h14v14H1z"
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={marks[diet].shape} fill={color} />
      </Svg>
    </View>
  );
}

export function DietMark({ diet }: { diet: Diet }): ReactNode {
  useTranslation();
  return (
    <Row gap={6}>
      <DietShape diet={diet} />
      <Text preset="label" color={marks[diet].color}>
        {t(`common.diet.${diet}`)}
      </Text>
    </Row>
  );
}

/** For a Segmented. */
export const dietOptions = (): { value: Diet; label: string; mark: ReactNode }[] =>
  diets.map((diet) => ({
    value: diet,
    label: t(`common.diet.${diet}`),
    mark: <DietShape diet={diet} />,
  }));
