import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { size, useTheme, type Color } from './theme';

const variants = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'accentTint' },
  outline: { ink: 'text', border: 'outline' },
  quiet: { ink: 'accent' },
  danger: { ink: 'danger', fill: 'dangerTint' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  /** Smaller words and padding, for use inside cards. */
  compact?: boolean;
  /** Shares the width of a wrapping Row. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons have the same label. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  compact,
  grow,
  spokenLabel,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill, border }: { ink: Color; fill?: Color; border?: Color } = disabled
    ? { ink: 'muted', fill: variant === 'quiet' ? undefined : 'sunken' }
    : variants[variant];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        styles.button,
        { paddingHorizontal: compact || variant === 'quiet' ? 12 : 20 },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        grow && { flexGrow: 1 },
      ]}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text preset={compact ? 'label' : 'body'} color={ink} bold center>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tinted?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tinted,
  disabled,
  busy,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const ink = disabled ? 'outline' : tinted ? 'accent' : 'text';
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.round, tinted && { backgroundColor: colors.accentTint }]}
    >
      {busy ? <Spinner color={ink} /> : <Icon name={icon} size={22} color={ink} />}
    </Tappable>
  );
}

function Spinner({ color = 'accent' }: { color?: Color }): ReactNode {
  return (
    <View aria-hidden>
      <ActivityIndicator color={useTheme().colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: 14,
  },
  round: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.touch / 2,
  },
});
