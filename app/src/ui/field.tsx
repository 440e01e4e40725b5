import { useEffect, type ReactNode } from 'react';
import { announce } from '../platform/accessibility';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as on a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface Props extends FieldProps {
  noteId?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  noteId,
  counter,
  children,
}: Props): ReactNode {
  useEffect(() => {
    if (error) announce(`${label}: ${error}`);
  }, [label, error]);
  const note = error ?? hint;
  return (
    <Stack gap={6}>
      {!hideLabel && <Text preset="label">{label}</Text>}
      {children}
      {note || counter ? (
        <Row align="flex-start" gap={6}>
          {error ? <Icon name="warning" size={18} color="danger" /> : null}
          <Text id={noteId} preset="small" color={error ? 'danger' : 'muted'} style={{ flex: 1 }}>
            {note}
          </Text>
          {counter}
        </Row>
      ) : null}
    </Stack>
  );
}
