import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 30000;

/** `getAuthHeaders({ forceRefresh })` resolves to the credential headers of a request. */
export function createHttpClient({ fetch, baseUrl, getAuthHeaders }) {
  async function sendRequest(path, options, readBody, forceRefresh) {
    const { method = 'GET', query, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const contentHeaders = body && { 'Content-Type': 'application/json' };
    const authHeaders = await getAuthHeaders?.({ forceRefresh });

    const abortController = new AbortController();
    const abortRequest = () => abortController.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      const response = await fetch(baseUrl + path + buildQueryString(query), {
        method,
        headers: { ...contentHeaders, ...authHeaders, ...options.headers },
        body: JSON.stringify(body),
        signal: abortController.signal,
      });
      if (!response.ok) {
        throw await readError(response);
      }
      return await readBody(response);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('networkFailure', { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function sendWithTokenRefresh(path, options, readBody) {
    try {
      return await sendRequest(path, options, readBody, false);
    } catch (error) {
      if (error.status !== 401 || !getAuthHeaders) {
        throw error;
      }
      return sendRequest(path, options, readBody, true);
    }
  }

  return {
    requestJson: (path, options = {}) => sendWithTokenRefresh(path, options, readJson),
    requestBlob: (path, options = {}) => sendWithTokenRefresh(path, options, readBlob),
  };
}

export function buildQueryString(query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

async function readJson(response) {
  const text = await response.text();
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ApiError('unexpectedReply', { status: response.status, cause: error });
  }
}

async function readBlob(response) {
  if (response.headers.get('Content-Type')?.startsWith('text/html')) {
    throw new ApiError('unexpectedReply', { status: response.status });
  }
  return response.blob();
}

async function readError(response) {
  const { code, message, details } = (await readJson(response))?.error ?? {};
  // Google's front end also answers with `error.code`, but there it is a number.
  const apiCode = typeof code === 'string' ? code : 'unexpectedReply';
  return new ApiError(apiCode, { status: response.status, message, details });
}
