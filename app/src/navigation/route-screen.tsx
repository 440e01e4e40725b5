import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useOnline } from '../api/query-client';
import type { Route } from '../components/routes';
import { useTranslation } from '../i18n/i18n';
import { restartApp } from '../platform/restart';
import { loadSharedCode } from '../platform/shared-code';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { Skeleton } from '../ui/skeleton';
import { AccessNeeded, useHolder } from './access';
import { CrashBoundary } from './crash-boundary';

export const codeKey = (routeName: string): string[] => ['code', routeName];

/** Checks access, fetches the route's code, and starts the screen afresh for a different person. */
export function RouteScreen({ route }: { route: Route<string> }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const holder = useHolder(route.access);
  // Not React.lazy, which never tries again after a failure and holds its fallback for 300 ms.
  const code = useQuery({
    queryKey: codeKey(route.name),
    async queryFn() {
      await loadSharedCode();
      return 'load' in route ? route.load() : route.screen;
    },
    initialData: () => ('screen' in route ? route.screen : undefined),
    enabled: holder !== undefined,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  if (holder === undefined) return <AccessNeeded access={route.access} />;
  if (code.data)
    return (
      <CrashBoundary key={holder}>
        <code.data />
      </CrashBoundary>
    );
  return (
    <Screen title={t('common.appName')} hideTitle={!code.isError}>
      {code.isError ? (
        <EmptyState
          drawing="offline"
          title={t(online ? 'common.failedTitle' : 'common.offlineTitle')}
          // Online, the likely cause is a new deployment, which a restart picks up.
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: online ? restartApp : () => void code.refetch(),
          }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
