import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { useTheme } from './theme';

interface Props<T> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: T; label: string; mark?: ReactNode }[];
  value: T | undefined;
  onChange: (value: T) => void;
}

/** One choice out of a few. The segments wrap when their words need the room. */
export function Segmented<T>({ label, options, value, onChange }: Props<T>): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      align="stretch"
      wrap
      style={{ padding: 2, borderRadius: 14, backgroundColor: colors.sunken }}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              chosen && { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            {option.mark}
            <Text preset="label" color={chosen ? 'text' : 'muted'} center>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    minHeight: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
