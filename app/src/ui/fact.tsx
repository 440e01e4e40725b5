import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

/** One line of detail, led by its icon. */
export function Fact({
  icon,
  text,
  small,
}: {
  icon: IconName;
  text: string;
  small?: boolean;
}): ReactNode {
  return (
    <Row gap={small ? 8 : 10} align="flex-start" style={{ maxWidth: '100%' }}>
      <View style={{ paddingTop: 2 }}>
        <Icon name={icon} size={small ? 17 : 20} color="muted" />
      </View>
      <Text preset={small ? 'small' : 'body'} selectable>
        {text}
      </Text>
    </Row>
  );
}
