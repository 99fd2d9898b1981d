import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connectivitySlice';

const DEBOUNCE_MS = 200;

/**
 * Calls `runSearch(query, signal)` once `query` has stopped changing, and again when the connection
 * changes. A null `query` searches nothing. The previous `reply` stays available while `isLoading`;
 * the reply to a superseded query is discarded.
 */
export function useDebouncedSearch(query, runSearch) {
  const isOnline = useSelector(selectIsOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const requestKey = JSON.stringify([query, isOnline, retryCount]);
  const runLatestSearch = useEffectEvent(runSearch);

  if (query === null && outcome !== null) {
    setOutcome(null);
  }

  useEffect(() => {
    if (query === null) {
      return undefined;
    }
    const abortController = new AbortController();
    const timer = setTimeout(async () => {
      const result = await runLatestSearch(query, abortController.signal).then(
        reply => ({ reply }),
        error => ({ error }),
      );
      if (!abortController.signal.aborted) {
        setOutcome({ requestKey, ...result });
      }
    }, DEBOUNCE_MS);

    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [query, requestKey]);

  const isLoading = query !== null && outcome?.requestKey !== requestKey;
  return {
    isLoading,
    reply: outcome?.reply,
    error: isLoading ? undefined : outcome?.error,
    retrySearch: () => setRetryCount(count => count + 1),
  };
}
