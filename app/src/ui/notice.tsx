import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '../platform/accessibility';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { size, tones, useTheme, type Tone } from './theme';

const icons: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'check-circle',
  pending: 'warning',
  danger: 'warning',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'disabled'>;
  /** Has a screen reader say it when it appears. On by default for `danger`. */
  live?: boolean;
}

/** A calm strip with an icon, a sentence and at most one action. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = icons[tone],
  action,
  live = tone === 'danger',
}: Props): ReactNode {
  const { colors, fontScale } = useTheme();
  useEffect(() => {
    if (live) announce(message);
  }, [live, message]);
  return (
    <Row
      wrap
      gap={0}
      style={{
        justifyContent: 'flex-end',
        borderRadius: size.controlRadius,
        backgroundColor: colors[tones[tone].tint],
      }}
    >
      <Row
        align="flex-start"
        gap={10}
        style={{
          flexGrow: 1,
          flexShrink: 1,
          flexBasis: 220 * fontScale,
          paddingHorizontal: 12,
          paddingVertical: 10,
        }}
      >
        <Icon name={icon} color={tones[tone].ink} />
        <Stack gap={0} grow>
          {title ? (
            <Text preset="label" bold>
              {title}
            </Text>
          ) : null}
          <Text preset="small">{message}</Text>
        </Stack>
      </Row>
      {action && (
        <View style={{ maxWidth: '100%' }}>
          <Button variant="quiet" compact {...action} />
        </View>
      )}
    </Row>
  );
}
