import type { ReactNode } from 'react';
import { useDiner, useOwner } from '../api/sessions';
import { useGo, type Route } from '../components/routes';
import { useTranslation } from '../i18n/i18n';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

/** Who has this access on this device: a user's or a kitchen's id, or undefined for nobody. */
export function useHolder(access: Route['access']): string | undefined {
  const diner = useDiner();
  const owner = useOwner();
  const holders = {
    anyone: 'anyone',
    diner: diner?.id,
    owner: owner?.kitchenId,
    reviewer: diner?.isReviewer ? diner.id : undefined,
  };
  return holders[access ?? 'anyone'];
}

/** Stands in for a screen until the person may see it. */
export function AccessNeeded({ access }: Pick<Route, 'access'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const signedIn = useDiner() !== undefined;
  if (access === 'owner') {
    return (
      <Screen title={t('common.tabs.MyKitchen')}>
        <EmptyState
          drawing="pot"
          title={t('account.ownerNeeded')}
          message={t('account.ownerWhy')}
          action={{ label: t('account.ownerAction'), onPress: () => go.to('Manage') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('common.appName')}>
      {signedIn ? (
        <EmptyState
          drawing="search"
          title={t('errors.not_reviewer')}
          action={{ label: t('common.browseKitchens'), onPress: () => go.tab('Browse') }}
        />
      ) : (
        <EmptyState
          drawing="phone"
          title={t('account.signInNeeded')}
          message={t('account.signInWhy')}
          action={{ label: t('account.signIn'), onPress: () => go.to('SignIn') }}
        />
      )}
    </Screen>
  );
}
