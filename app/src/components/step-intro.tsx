import type { ReactNode } from 'react';
import { Drawing } from '../ui/drawing';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';

export function StepIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Stack gap={4}>
      <Drawing name="phone" size={72} />
      <Text preset="title" heading={2}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Stack>
  );
}
