import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { size, useTheme } from './theme';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Draws it as a card, for a main choice. */
  boxed?: boolean;
  /** Follows the label, such as a price. */
  end?: ReactNode;
}

export function Checkbox(props: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ToggleRow role="checkbox" {...props}>
      <View
        style={[
          styles.box,
          { borderColor: colors[props.checked ? 'accent' : 'outline'] },
          props.checked && { backgroundColor: colors.accent },
        ]}
      >
        {props.checked && <Icon name="check" size={16} color="onAccent" />}
      </View>
    </ToggleRow>
  );
}

/** Put these in a View with the role `radiogroup` and a label. */
export function Radio(props: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ToggleRow role="radio" {...props}>
      <View
        style={[
          styles.box,
          { borderRadius: 12, borderColor: colors[props.checked ? 'accent' : 'outline'] },
          props.checked && { borderWidth: 7 },
        ]}
      />
    </ToggleRow>
  );
}

/** For a setting that acts at once. */
export function Switch(props: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <ToggleRow role="switch" {...props}>
      <View
        style={[
          styles.track,
          { backgroundColor: colors[props.checked ? 'accent' : 'outline'] },
          props.checked && { alignItems: 'flex-end' },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </ToggleRow>
  );
}

function ToggleRow({
  role,
  label,
  hint,
  checked,
  onChange,
  disabled,
  boxed,
  end,
  children,
}: Props & { role: 'checkbox' | 'radio' | 'switch'; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(role === 'radio' || !checked)}
      style={[
        styles.row,
        role === 'switch' && { flexDirection: 'row-reverse' },
        boxed && [
          styles.card,
          {
            borderColor: colors[checked ? 'accent' : 'outline'],
            backgroundColor: colors[checked ? 'accentTint' : 'surface'],
          },
        ],
        disabled && { opacity: 0.6 },
      ]}
    >
      {children}
      <Stack gap={0} grow>
        <Row wrap spread style={{ rowGap: 0 }}>
          <Text style={{ fontWeight: '500' }}>{label}</Text>
          {end}
        </Row>
        {hint ? (
          <Text preset="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
  },
  card: { minHeight: 56, paddingHorizontal: 14, borderWidth: 1, borderRadius: size.controlRadius },
  box: {
    width: 24,
    height: 24,
    borderRadius: 6,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
