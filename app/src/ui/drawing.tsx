import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '../platform/svg';
import { drawings, type DrawingName } from './drawing-paths';
import { useTheme } from './theme';

export type { DrawingName };

export function Drawing({ name, size }: { name: DrawingName; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        {drawings[name].map(([d, fill]) => (
          <Path
            key={d}
            d={d}
            fill={fill ? colors[fill] : 'none'}
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
