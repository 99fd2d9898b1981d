import pRetry from 'p-retry';

const RETRY_COUNT = 3;
const BASE_RETRY_DELAY_MS = 500;

/** Runs `transfer`, and after a transient failure again with backoff while `canRetry()` holds. */
export function retryTransfer(transfer, canRetry) {
  // The `signal` option needs AbortSignal.throwIfAborted, which React Native lacks.
  return pRetry(transfer, {
    retries: RETRY_COUNT,
    minTimeout: BASE_RETRY_DELAY_MS,
    shouldRetry: ({ error }) => Boolean(error.isTransient) && canRetry(),
  });
}
