import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';

export function SubscribeScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('browse.request')}>{null}</Screen>;
}
