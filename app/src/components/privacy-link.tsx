import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
