import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from '../platform/accessibility';
import { isStill } from '../platform/still';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Makes it a link on the web. A press still calls `onPress`, and loads no page. */
  href?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it has a role, shows a press and works by keyboard. */
export function Tappable({
  href,
  role = href && Platform.OS === 'web' ? 'link' : 'button',
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (role === 'link') event.preventDefault();
        onPress();
      }}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }]}
      {...rest}
      {...(href ? { href } : isStill && { disabled: true })}
    />
  );
}
