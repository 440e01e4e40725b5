import { notifyManager, type QueryFilters } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../api/query-client';
import { keepOfflineCopy } from '../platform/offline-copy';
import { liftStill } from '../platform/still';

const unanswered: QueryFilters = { predicate: ({ state }) => state.data === undefined };

/** Calls back once, when every first answer has come and has been drawn. Gives a way to cancel. */
function whenDrawn(callback: () => void) {
  let changes = 0;
  function onChange() {
    const seen = (changes += 1);
    // Screens hear of an answer a moment after the cache does, and may then ask for another.
    notifyManager.schedule(() =>
      setTimeout(() => {
        if (seen !== changes || queryClient.isFetching(unanswered) > 0) return;
        stop();
        callback();
      }),
    );
  }
  const unsubscribe = queryClient.getQueryCache().subscribe(onChange);
  function stop() {
    unsubscribe();
    // Outdates any check that is on its way.
    changes += 1;
  }
  onChange();
  return stop;
}

/** Once the first screen has its code and data: shows it, and starts the download for offline use. */
export function AfterFirstScreen(): null {
  useEffect(
    () =>
      whenDrawn(() => {
        liftStill();
        requestAnimationFrame(keepOfflineCopy);
      }),
    [],
  );
  return null;
}
