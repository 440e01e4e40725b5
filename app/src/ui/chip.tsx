import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { size, useTheme } from './theme';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one chip of the group can be chosen. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  /** No outline until it is selected, for a lesser choice. */
  plain?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  icon,
  plain,
}: Props): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'accent' : 'text';
  const shownIcon = selected ? 'check' : icon;
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={{
        minHeight: size.touch,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingVertical: 4,
        borderRadius: 24,
      }}
    >
      <Row
        gap={4}
        style={{
          paddingHorizontal: 14,
          paddingVertical: 7,
          borderRadius: 20,
          borderWidth: 1,
          borderColor: colors[selected ? 'accent' : 'outline'],
          backgroundColor: colors[selected ? 'accentTint' : 'surface'],
          ...(plain && !selected && { borderColor: 'transparent', backgroundColor: 'transparent' }),
        }}
      >
        {shownIcon && <Icon name={shownIcon} size={16} color={ink} />}
        <Text preset="label" color={ink}>
          {label}
        </Text>
      </Row>
    </Tappable>
  );
}

interface GroupProps {
  /** What a screen reader calls the group. */
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', children }: GroupProps): ReactNode {
  return (
    <Row role={role} aria-label={label} wrap style={{ rowGap: 0 }}>
      {children}
    </Row>
  );
}
