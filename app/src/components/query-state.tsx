import { dateAt, timeAt } from '@tiffin/core';
import type { ReactNode } from 'react';
import { hasCode, isTemporary, type ApiError } from '../api/api-error';
import { toServerTime, useToday } from '../api/clock';
import { useOnline } from '../api/query-client';
import { formatDate } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Skeleton } from '../ui/skeleton';
import { errorText } from './errors';

export interface QueryLike<T> {
  data: T | undefined;
  error: ApiError | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** The answer, unless the server has since refused it. */
export const usableData = <T,>({ data, error }: QueryLike<T>): T | undefined =>
  error && !isTemporary(error) ? undefined : data;

interface Props<T> {
  query: QueryLike<T>;
  /** Shown in place of the error when the answer is 404. */
  notFound?: ReactNode;
  children: (data: T) => ReactNode;
}

/** The one home of loading, failed and stale: draws `children` whenever there is an answer. */
export function QueryState<T>({ query, notFound, children }: Props<T>): ReactNode {
  const data = usableData(query);
  if (notFound && hasCode(query.error, 'not_found')) return notFound;
  if (data === undefined) return <NoAnswer query={query} />;
  return (
    <>
      <StaleBanner query={query} />
      {children(data)}
    </>
  );
}

export function NoAnswer({ query }: { query: QueryLike<unknown> }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      drawing="offline"
      title={t(online ? 'common.failedTitle' : 'common.offlineTitle')}
      message={online ? errorText(query.error) : t('common.offlineMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void query.refetch() }}
    />
  );
}

/** Says how old the answer on screen is, when it could not be refreshed. */
export function StaleBanner({ query }: { query: QueryLike<unknown> }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const today = useToday();
  if (usableData(query) === undefined || (online && !query.error)) return null;

  const updated = toServerTime(query.dataUpdatedAt);
  const time =
    dateAt(updated) === today
      ? timeAt(updated)
      : `${timeAt(updated)}, ${formatDate(dateAt(updated))}`;
  const offline = !online || hasCode(query.error, 'unreachable');
  return (
    <Notice
      live
      icon="offline"
      message={t(offline ? 'common.offline' : 'common.notRefreshed', { time })}
      action={
        online ? { label: t('common.retry'), onPress: () => void query.refetch() } : undefined
      }
    />
  );
}
