import { useState, type ReactNode } from 'react';
import { useOnline } from '../api/query-client';
import { useTranslation } from '../i18n/i18n';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { ErrorNotice } from './errors';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Set it where confirming needs no connection. */
  local?: boolean;
  /** The dialog closes when this resolves, and shows the failure if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something that cannot be undone. Mount it while the question stands. */
export function Confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  local,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const blocked = !useOnline() && !local;
  const [state, setState] = useState<{ busy?: boolean; error?: unknown }>({});

  async function confirm() {
    setState({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setState({ error });
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={state.busy}
            disabled={blocked}
            onPress={() => void confirm()}
          />
          <Button label={cancelLabel ?? t('common.goBack')} variant="outline" onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {blocked ? (
        <Notice icon="offline" message={t('common.needsConnection')} />
      ) : (
        <ErrorNotice error={state.error} />
      )}
    </Sheet>
  );
}
