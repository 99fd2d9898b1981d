import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import { useServices } from './useServices';

const RETRY_DELAY_MS = 10000;

/**
 * Loads the file of `attachment`, and repeats a download that failed for lack of a connection.
 * `scope` is `{ principal, draftId }`, without `draftId` for a sent response. `status` is 'loading'
 * (with the downloaded `fraction`), 'ready' (with `uri`) or 'failed' (with `error`).
 */
export function useAttachmentUri(scope, attachment) {
  const { media } = useServices();
  const { sha256, remoteKey } = attachment;
  const [result, setResult] = useState(null);
  const [attemptCount, startAttempt] = useReducer(count => count + 1, 0);
  const state = result?.sha256 === sha256 ? result : { status: 'loading', fraction: 0 };
  const isReady = state.status === 'ready';

  const loadUri = useEffectEvent(request => media.loadUri(scope, attachment, request));

  useEffect(() => {
    if (isReady) {
      return undefined;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    const setState = nextState => !signal.aborted && setResult({ ...nextState, sha256 });
    loadUri({ signal, onProgress: fraction => setState({ status: 'loading', fraction }) }).then(
      uri => setState({ status: 'ready', uri }),
      error => setState({ status: 'failed', error }),
    );
    return () => abortController.abort();
  }, [attemptCount, isReady, remoteKey, sha256]);

  useEffect(() => {
    const timer = state.error?.isTransient ? setTimeout(startAttempt, RETRY_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [state.error]);

  function retryLoading() {
    setResult(null);
    startAttempt();
  }

  return { ...state, retryLoading };
}
