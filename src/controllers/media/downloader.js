import { listAttachments } from '@constata/core';
import pLimit from 'p-limit';
import { getFilePath, getThumbnailPath } from '../../storage/mediaFiles';
import { retryTransfer } from './retryTransfer';

const PARALLEL_DOWNLOAD_COUNT = 3;

export function createDownloader({ fileSystem, mediaFiles, getMediaStore, isOnline }) {
  const limitDownloads = pLimit(PARALLEL_DOWNLOAD_COUNT);
  const downloadsByPath = new Map();

  /** `requests` holds the `{ signal, onProgress }` of everyone who waits for the file. */
  function startDownload(scope, attachment) {
    const requests = [];
    const abortController = new AbortController();
    const { signal } = abortController;
    const onProgress = fraction => requests.forEach(request => request.onProgress?.(fraction));
    const downloadFile = () =>
      mediaFiles.storeFile(scope, async temporaryPath => {
        await getMediaStore(scope.principal).downloadAttachment(attachment, temporaryPath, {
          signal,
          onProgress,
        });
        return attachment;
      });
    const completion = limitDownloads(
      retryTransfer,
      downloadFile,
      () => isOnline() && !signal.aborted,
    );
    return { requests, abortController, completion };
  }

  /** Requests for one file share a download, which stops when all of them are aborted. */
  async function joinDownload(scope, attachment, request) {
    const path = getFilePath(scope, attachment);
    const download = downloadsByPath.get(path) ?? startDownload(scope, attachment);
    const removeDownload = () =>
      downloadsByPath.get(path) === download && downloadsByPath.delete(path);
    function abortIfUnused() {
      if (download.requests.every(({ signal }) => signal?.aborted)) {
        removeDownload();
        download.abortController.abort();
      }
    }

    downloadsByPath.set(path, download);
    download.requests.push(request);
    request.signal?.addEventListener('abort', abortIfUnused);
    abortIfUnused();
    await download.completion.finally(removeDownload);
  }

  return {
    /**
     * Resolves to the file URI of `attachment`, after downloading it if it is not on this phone.
     * `request` is `{ signal?, onProgress? }`.
     */
    async loadUri(scope, attachment, request = {}) {
      const path = getFilePath(scope, attachment);
      if (!(await fileSystem.hasFile(path))) {
        if (!attachment.remoteKey) {
          throw new Error(`No file at path ${path}, and the attachment has no remoteKey`);
        }
        await joinDownload(scope, attachment, request);
      }
      return fileSystem.getUri(path);
    },

    async findThumbnailUri(localUri) {
      const path = getThumbnailPath(localUri);
      return (await fileSystem.hasFile(path)) ? fileSystem.getUri(path) : null;
    },

    /** Moves a submitted draft's files, except videos, to the cache, where they open offline. */
    async cacheSubmittedFiles({ draft, form, values }) {
      if (draft.principal.type !== 'member') {
        return;
      }
      const entries = listAttachments(form, values).filter(({ field }) => field.type !== 'video');
      for (const { attachment } of entries) {
        const draftPath = getFilePath({ draftId: draft.id }, attachment);
        const cachePath = getFilePath({ principal: draft.principal }, attachment);
        if ((await fileSystem.hasFile(draftPath)) && !(await fileSystem.hasFile(cachePath))) {
          await fileSystem.moveFile(draftPath, cachePath);
        }
      }
    },
  };
}
