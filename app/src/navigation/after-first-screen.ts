import { useIsFetching, useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { keepOfflineCopy } from '../platform/offline-copy';
import { liftStill } from '../platform/still';

const unanswered: QueryFilters = { predicate: ({ state }) => state.data === undefined };

/** Once the first screen has its code and data: shows it, and starts the download for offline use. */
export function AfterFirstScreen(): null {
  const queryClient = useQueryClient();
  const waiting = useIsFetching(unanswered);
  const done = useRef(false);
  useEffect(() => {
    // The client's own count, since a screen drawn in this same pass has only just begun to fetch.
    if (done.current || queryClient.isFetching(unanswered) > 0) return;
    done.current = true;
    liftStill();
    requestAnimationFrame(keepOfflineCopy);
  }, [waiting, queryClient]);
  return null;
}
