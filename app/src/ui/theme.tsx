import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { systemScalesText, useFontScale } from '../platform/font-scale';

export const light = {
  background: '#FBF7F1',
  surface: '#FFFFFF',
  sunken: '#F2EBE1',
  line: '#E9DFD2',
  outline: '#8F8174',
  text: '#261C15',
  muted: '#6A5C50',
  accent: '#B4430F',
  onAccent: '#FFFFFF',
  accentTint: '#FDEBDD',
  success: '#1B7A3A',
  successTint: '#E3F4E6',
  pending: '#7A5200',
  pendingTint: '#FFF1CC',
  danger: '#B3261E',
  dangerTint: '#FCE8E6',
  nonVeg: '#8A3B1E',
  scrim: '#17130F99',
};

export const dark: typeof light = {
  background: '#17130F',
  surface: '#231D18',
  sunken: '#2E2620',
  line: '#3A3129',
  outline: '#85786B',
  text: '#F5EDE4',
  muted: '#B8AA9C',
  accent: '#FFA265',
  onAccent: '#2A1405',
  accentTint: '#3D2717',
  success: '#6FD08C',
  successTint: '#17301F',
  pending: '#F5CB6B',
  pendingTint: '#3A2E10',
  danger: '#FFB4AB',
  dangerTint: '#41201C',
  nonVeg: '#E39B7B',
  scrim: '#000000B3',
};

export type Color = keyof typeof light;

/** Each tone is a colour for words and icons, and a tint on which it is readable. */
export const tones = {
  neutral: { ink: 'muted', tint: 'sunken' },
  accent: { ink: 'accent', tint: 'accentTint' },
  success: { ink: 'success', tint: 'successTint' },
  pending: { ink: 'pending', tint: 'pendingTint' },
  danger: { ink: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { ink: Color; tint: Color }>;

export type Tone = keyof typeof tones;

export const size = { gutter: 16, radius: 16, controlRadius: 12, touch: 48, column: 680 };

/** Line heights leave room for Indic vowel signs. */
const typeScale = {
  display: { fontSize: 40, lineHeight: 52, fontWeight: '800' },
  title: { fontSize: 26, lineHeight: 36, fontWeight: '800' },
  section: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  name: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '600' },
} as const;

export type Preset = keyof typeof typeScale;

export interface Theme {
  colors: Record<Color, string>;
  isDark: boolean;
  fontScale: number;
  /** From 1.3×, things that sat side by side should stack. */
  largeText: boolean;
  /** A preset's text style, at the person's text size up to `maxScale`. */
  font: (
    preset: Preset,
    maxScale?: number,
  ) => {
    fontSize: number;
    lineHeight: number;
    fontWeight: (typeof typeScale)[Preset]['fontWeight'];
  };
}

function createTheme(isDark: boolean, fontScale: number, colors = isDark ? dark : light): Theme {
  return {
    colors,
    isDark,
    fontScale,
    largeText: fontScale >= 1.3,
    font(preset, maxScale = Infinity) {
      const { fontSize, lineHeight, fontWeight } = typeScale[preset];
      const zoom = systemScalesText ? 1 : Math.min(fontScale, maxScale);
      return { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom, fontWeight };
    },
  };
}

const ThemeContext = createContext(createTheme(false, 1));

export function ThemeProvider({
  colors,
  children,
}: {
  colors?: Theme['colors'];
  children: ReactNode;
}): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const fontScale = useFontScale();
  const theme = useMemo(() => createTheme(isDark, fontScale, colors), [isDark, fontScale, colors]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
