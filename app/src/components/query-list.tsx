import type { ComponentProps, ReactNode } from 'react';
import type { PagedQuery } from '../api/queries';
import { useTranslation } from '../i18n/i18n';
import { Button } from '../ui/button';
import { ListScreen } from '../ui/list-screen';
import { NoAnswer, StaleBanner, usableData, type QueryLike } from './query-state';

type Paging = Partial<Pick<PagedQuery<unknown>, 'hasNextPage' | 'isFetching' | 'fetchNextPage'>>;

interface Props<T> extends Omit<ComponentProps<typeof ListScreen<T>>, 'items' | 'onEndReached'> {
  query: QueryLike<unknown> & Paging;
  /** The query's items, or undefined while it has none. */
  items: readonly T[] | undefined;
}

/** A whole screen that lists a query's items, with its states, its refresh and its further pages. */
export function QueryList<T>({ query, items, header, empty, after, ...list }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const answered = usableData(query) !== undefined;
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  };
  return (
    <ListScreen
      onRefresh={query.refetch}
      {...list}
      items={answered && items ? items : []}
      header={
        <>
          <StaleBanner query={query} />
          {header}
        </>
      }
      empty={answered ? empty : <NoAnswer query={query} />}
      after={
        <>
          {query.hasNextPage && (
            <Button
              variant="quiet"
              label={t('common.showMore')}
              busy={query.isFetching}
              onPress={loadMore}
            />
          )}
          {after}
        </>
      }
      onEndReached={query.error ? undefined : loadMore}
    />
  );
}
