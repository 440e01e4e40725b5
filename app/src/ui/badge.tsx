import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { tones, useTheme, type Tone } from './theme';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const { colors } = useTheme();
  const { ink, tint } = tones[tone];
  return (
    <Row
      gap={4}
      style={{
        alignSelf: 'flex-start',
        maxWidth: '100%',
        paddingHorizontal: 8,
        paddingVertical: 3,
        borderRadius: 8,
        backgroundColor: colors[tint],
      }}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text preset="caption" color={ink} bold>
        {label}
      </Text>
    </Row>
  );
}

export interface Count {
  count?: number;
  more?: boolean;
}

/** A number of waiting things. `more` says that there are others, not yet counted. */
export function CountBadge({ count = 0, more }: Count): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      style={{
        minWidth: 18,
        paddingHorizontal: 5,
        borderRadius: 12,
        backgroundColor: colors.accent,
      }}
    >
      <Text preset="caption" color="onAccent" maxScale={1.3} numberOfLines={1} bold center>
        {count > 99 || more ? `${Math.min(count, 99)}+` : count}
      </Text>
    </View>
  );
}
