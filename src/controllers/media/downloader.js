import { listAttachments } from '@constata/core';
import pLimit from 'p-limit';
import { getFilePath, getThumbnailPath } from '../../storage/mediaFiles';
import { createListenerSet } from '../createListenerSet';
import { retryTransfer } from './retryTransfer';

const PARALLEL_DOWNLOAD_COUNT = 3;

export function createDownloader({ fileSystem, mediaFiles, getMediaStore, isOnline }) {
  const limitDownloads = pLimit(PARALLEL_DOWNLOAD_COUNT);
  const downloadsByPath = new Map();

  function startDownload(scope, attachment, path) {
    const progressListeners = createListenerSet();
    const downloadFile = () =>
      mediaFiles.storeFile(scope, async temporaryPath => {
        const mediaStore = getMediaStore(scope.principal);
        await mediaStore.download(attachment, temporaryPath, progressListeners.notifyListeners);
        return attachment;
      });
    const completion = limitDownloads(() => retryTransfer(downloadFile, isOnline));
    downloadsByPath.set(path, {
      onProgress: progressListeners.addListener,
      completion: completion.finally(() => downloadsByPath.delete(path)),
    });
    return downloadsByPath.get(path);
  }

  return {
    /** Resolves to the file URI of `attachment`, after downloading it if it is not on this phone. */
    async loadUri(scope, attachment, onProgress) {
      const path = getFilePath(scope, attachment);
      if (!(await fileSystem.hasFile(path))) {
        if (!attachment.remoteKey) {
          throw new Error(`No file at path ${path}, and the attachment has no remoteKey`);
        }
        const download = downloadsByPath.get(path) ?? startDownload(scope, attachment, path);
        if (onProgress) {
          download.onProgress(onProgress);
        }
        await download.completion;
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
