import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '../platform/svg';
import { iconPaths, type IconName } from './icon-paths';
import { useTheme, type Color } from './theme';

export type { IconName };

/** Decoration: the control or text beside it carries the words. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: Color;
}): ReactNode {
  const { colors, fontScale } = useTheme();
  const side = size * Math.min(fontScale, 1.3);
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** An icon on a tinted tile, to lead a row or a card. */
export function IconTile({ name }: { name: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ padding: 10, borderRadius: 12, backgroundColor: colors.accentTint }}>
      <Icon name={name} color="accent" />
    </View>
  );
}
