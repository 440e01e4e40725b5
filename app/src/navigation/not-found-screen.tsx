import type { ReactNode } from 'react';
import { useGo } from '../components/routes';
import { useTranslation } from '../i18n/i18n';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('common.notFoundTitle')}>
      <EmptyState
        drawing="search"
        title={t('common.notFoundMessage')}
        action={{ label: t('common.browseKitchens'), onPress: () => go.tab('Browse') }}
      />
    </Screen>
  );
}
