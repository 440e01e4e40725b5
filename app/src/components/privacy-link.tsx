import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/i18n';
import { Button } from '../ui/button';
import { useGo } from './routes';

export function PrivacyLink(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Button
      variant="quiet"
      compact
      icon="lock"
      label={t('account.privacy.title')}
      onPress={() => go.to('Privacy')}
    />
  );
}
