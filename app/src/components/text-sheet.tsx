import { useMemo, type ReactNode } from 'react';
import * as v from 'valibot';
import type { Key } from '../api/scope';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { FormText } from './form-fields';
import { SubmitButton } from './submit-button';
import { useSchemaForm } from './use-schema-form';

interface Props {
  title: string;
  message?: string;
  label: string;
  initial?: string;
  /** The field's rule, from core. */
  rule: v.GenericSchema<string>;
  limit: number;
  lines?: number;
  /** Where the text is kept if the sheet is closed before it is sent. */
  draftKey: Key;
  submitLabel: string;
  danger?: boolean;
  /** The sheet closes when this resolves, and shows the failure if it rejects. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

const shape = v.object({ text: v.string() });

/** Asks for one piece of text, such as a note or a name. */
export function TextSheet({
  title,
  message,
  label,
  initial = '',
  rule,
  limit,
  lines,
  draftKey,
  submitLabel,
  danger,
  onSubmit,
  onClose,
}: Props): ReactNode {
  const form = useSchemaForm({
    schema: useMemo(() => v.object({ text: rule }), [rule]),
    defaultValues: { text: initial },
    draft: { key: draftKey, shape },
    onSubmit: ({ text }) => onSubmit(text).then(onClose),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={danger ? 'danger' : 'primary'}
          fieldLabels={{ text: label }}
        />
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
      <FormText
        form={form}
        name="text"
        label={label}
        limit={limit}
        lines={lines}
        onSubmitEditing={lines ? undefined : form.submit}
      />
    </Sheet>
  );
}
