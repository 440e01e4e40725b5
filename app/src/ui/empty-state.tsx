import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Drawing, type DrawingName } from './drawing';
import { Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

interface Props {
  drawing: DrawingName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ drawing, title, message, action }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      gap={20}
      align="center"
      style={{ flexGrow: 1, justifyContent: 'center', paddingVertical: 24 }}
    >
      <View style={{ padding: 18, borderRadius: 80, backgroundColor: colors.accentTint }}>
        <Drawing name={drawing} size={104} />
      </View>
      <Stack gap={4} style={{ width: '100%', maxWidth: 400 }}>
        <Text preset="section" center>
          {title}
        </Text>
        {message ? (
          <Text color="muted" center>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}
