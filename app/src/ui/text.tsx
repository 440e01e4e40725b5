import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { headingLevel } from '../platform/accessibility';
import { useTheme, type Color, type Preset } from './theme';

interface Props extends TextProps {
  preset?: Preset;
  color?: Color;
  bold?: boolean;
  center?: boolean;
  /** Makes it a heading of this level. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
  /** Limits growth with the text size, for places such as the tab bar that cannot grow. */
  maxScale?: number;
}

export function Text({
  preset = 'body',
  color = 'text',
  bold,
  center,
  heading,
  maxScale,
  style,
  ...rest
}: Props): ReactNode {
  const { colors, font } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', ...headingLevel(heading) })}
      maxFontSizeMultiplier={maxScale}
      style={[
        font(preset, maxScale),
        { color: colors[color], flexShrink: 1, maxWidth: '100%' },
        bold && { fontWeight: '700' },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
