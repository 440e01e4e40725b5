import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ApiError, hasCode } from '../api/api-error';
import { useTranslation } from '../i18n/i18n';
import { Notice } from '../ui/notice';
import { showToast } from '../ui/toast';

/** Any failure in the person's language. A refused field says more than its error's code. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.crashTitle');
  if (error.code === 'unreachable') return t('common.unreachable');
  const [fault] = Object.values(error.fields);
  return fault && error.code === 'invalid_input'
    ? t(`fieldErrors.${fault}`)
    : t(`errors.${error.code}`);
}

/** For the `onError` of a one-tap write. */
export function toastError(error: unknown): void {
  showToast(errorText(error));
}

export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  useTranslation();
  return error ? <Notice tone="danger" message={errorText(error)} /> : null;
}

export const signInErrorText = (error: unknown): string =>
  hasCode(error, 'unreachable') || hasCode(error, 'unavailable')
    ? t('account.unreachable')
    : errorText(error);

/** For a write made in a dialog: after a lost race, the refresh may take that dialog away. */
export function toastConflict(error: ApiError): void {
  if (error.status === 409) toastError(error);
}
