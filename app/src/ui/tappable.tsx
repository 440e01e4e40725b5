import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from '../platform/accessibility';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it has a role, shows a press and works by keyboard. */
export function Tappable({ role = 'button', onPress, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...rest}
    />
  );
}
