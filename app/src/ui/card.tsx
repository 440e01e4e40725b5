import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Tappable } from './tappable';
import { size, tones, useTheme, type Tone } from './theme';

interface Props extends Pick<ViewProps, 'style' | 'children' | 'role' | 'aria-label' | 'testID'> {
  tone?: Tone;
  gap?: number;
  /** No padding or gap, for a card of ListRows and Dividers. */
  flush?: boolean;
  /** Makes the whole card one control, so it must hold no other. */
  onPress?: () => void;
  href?: string;
}

export function Card({ tone, gap = 12, flush, onPress, href, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const look = [
    {
      borderRadius: size.radius,
      borderWidth: 1,
      borderColor: colors[tone ? tones[tone].tint : 'line'],
      backgroundColor: colors[tone ? tones[tone].tint : 'surface'],
    },
    flush ? ({ overflow: 'hidden' } as const) : { padding: size.gutter, gap },
    style,
  ];
  return onPress ? (
    <Tappable onPress={onPress} href={href} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}
