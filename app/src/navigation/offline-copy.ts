import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { keepOfflineCopy } from '../platform/offline-copy';

/** Starts the download for offline use once the first screen has its data, so as not to slow it. */
export function OfflineCopy(): null {
  const queryClient = useQueryClient();
  const fetching = useIsFetching();
  const started = useRef(false);
  useEffect(() => {
    // The client's own count, since a screen drawn in this same pass has only just begun to fetch.
    const drawn = queryClient.getQueryCache().find({ queryKey: ['code'], exact: false });
    if (started.current || !drawn || queryClient.isFetching() > 0) return;
    started.current = true;
    requestAnimationFrame(keepOfflineCopy);
  }, [fetching, queryClient]);
  return null;
}
