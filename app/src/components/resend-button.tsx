import { limits } from '@tiffin/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from '../i18n/i18n';
import { Button } from '../ui/button';
import { showToast } from '../ui/toast';
import { signInErrorText } from './errors';

/** Mount it when an SMS code has just been sent. It counts down to when another can be. */
export function ResendButton({ onResend }: { onResend: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  // By the clock, since timers stop while the person is reading the SMS in another app.
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const [busy, setBusy] = useState(false);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.ceil(Math.min(limits.resendMs, sentAt + limits.resendMs - now) / 1000);

  async function resend() {
    setBusy(true);
    try {
      await onResend();
      setSentAt(Date.now());
      showToast(t('account.resent'));
    } catch (error) {
      showToast(signInErrorText(error));
    }
    setBusy(false);
  }

  return (
    <Button
      variant="quiet"
      compact
      label={seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')}
      disabled={seconds > 0}
      busy={busy}
      onPress={() => void resend()}
    />
  );
}
