import type { ReactNode } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { Text } from './text';
import { size, useTheme } from './theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  /** Takes the room that is left in a Row. */
  grow?: boolean;
}

export function Stack({ gap = 12, align, grow, style, ...rest }: StackProps): ReactNode {
  return <View style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...rest}
    />
  );
}

/** The page's column: full width on a phone, centred on a wide screen. */
export const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: size.gutter,
} as const;

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Stack style={{ marginTop: 8 }}>
      <Stack gap={0}>
        <Row spread wrap>
          <Text preset="section" heading={2}>
            {title}
          </Text>
          {action}
        </Row>
        {hint ? (
          <Text preset="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}
