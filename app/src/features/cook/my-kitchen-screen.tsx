import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';

export function MyKitchenScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.MyKitchen')}>{null}</Screen>;
}
