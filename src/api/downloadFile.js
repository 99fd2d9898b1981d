import { ApiError } from './ApiError';

const DOWNLOAD_RANGE_BYTES = 1536 * 1024;
const RANGE_TIMEOUT_MS = 120000;

/** Writes the `bytes` at `path` to `localUri`, which must not exist, and verifies their `sha256`. */
export async function downloadFile(httpClient, fileSystem, options) {
  const { path, headers, bytes, sha256, localUri, signal, onProgress } = options;
  for (let offset = 0; offset < bytes; offset += DOWNLOAD_RANGE_BYTES) {
    const endOffset = Math.min(offset + DOWNLOAD_RANGE_BYTES, bytes);
    const blob = await httpClient.requestBlob(path, {
      headers: { ...headers, Range: `bytes=${offset}-${endOffset - 1}` },
      signal,
      timeoutMs: RANGE_TIMEOUT_MS,
    });
    await fileSystem.appendBlob(localUri, blob);
    onProgress?.(endOffset / bytes);
  }
  if ((await fileSystem.calculateSha256(localUri)) !== sha256) {
    throw new ApiError('invalidMedia', {
      message: `The download of ${path} does not have sha256 ${sha256}`,
    });
  }
}
