import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useOnline } from '../api/query-client';
import { useTranslation } from '../i18n/i18n';
import { useStore } from '../platform/store';
import { Button, type ButtonProps } from '../ui/button';
import { Stack } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { errorText } from './errors';
import type { SchemaForm } from './use-schema-form';

interface Props<Values> extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  form: SchemaForm<Values>;
  /** Each field's label, in the form's order, to say which one keeps the button off. */
  fieldLabels: Partial<Record<keyof Values, string>>;
  /** Other words for a failure, or undefined for the usual ones. */
  describeError?: (error: unknown) => string | undefined;
}

/** Off until the form is valid and there is a connection, and says why. Shows a failed submit. */
export function SubmitButton<Values>({
  form,
  fieldLabels,
  describeError,
  ...button
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const failure = useStore(form.failure);
  const busy = useSelector(form.api.store, (state) => state.isSubmitting);
  const fault = useSelector(form.api.store, ({ values }) => {
    const labels: Partial<Record<string, string>> = fieldLabels;
    const faults = Object.entries(form.faultsOf(values)).map(([path, code]) => ({
      name: path.replace(/\..*/, ''),
      code,
    }));
    const order = Object.keys(labels);
    const [first] = faults.sort((a, b) => order.indexOf(a.name) - order.indexOf(b.name));
    if (!first) return undefined;
    const field = labels[first.name];
    if (!field) return t(`fieldErrors.${first.code}`);
    return t(/required|too_few/.test(first.code) ? 'common.fillField' : 'common.fixField', {
      field,
    });
  });
  const reason = online ? fault : t('common.needsConnection');

  return (
    <Stack gap={8}>
      {failure && (
        <Notice
          tone="danger"
          message={describeError?.(failure.error) ?? errorText(failure.error)}
        />
      )}
      {reason ? (
        <Text preset="small" color="muted" maxScale={1.3} center>
          {reason}
        </Text>
      ) : null}
      <Button {...button} busy={busy} disabled={reason !== undefined} onPress={form.submit} />
    </Stack>
  );
}
