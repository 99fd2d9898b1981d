import { DAY_MS, getFileExtension, getPrincipalKey } from '@constata/core';
import { sha256 as calculateDigest } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

const DRAFTS_DIRECTORY = 'media/drafts';
const CACHE_DIRECTORY = 'media/cache';
const INCOMING_DIRECTORY = 'media/incoming';
const CACHE_RETENTION_MS = 14 * DAY_MS;

function getDirectory({ principal, draftId }) {
  if (draftId) {
    return `${DRAFTS_DIRECTORY}/${draftId}`;
  }
  const principalDigest = calculateDigest(utf8ToBytes(getPrincipalKey(principal)));
  return `${CACHE_DIRECTORY}/${bytesToHex(principalDigest)}`;
}

/**
 * Returns where the file of an attachment belongs. `scope` is `{ principal, draftId }`; without
 * `draftId` it is the principal's cache. Files are named by hash, so equal attachments share one.
 */
export function getFilePath(scope, { sha256, mime }) {
  return `${getDirectory(scope)}/${sha256}.${getFileExtension(mime)}`;
}

export function getThumbnailPath(videoPath) {
  return `${videoPath}.jpg`;
}

export function createMediaFiles(fileSystem) {
  async function deleteEntries(directory, shouldDelete) {
    for (const entry of await fileSystem.listDirectory(directory)) {
      if (shouldDelete(entry)) {
        await fileSystem.deletePath(`${directory}/${entry.name}`);
      }
    }
  }

  return {
    /**
     * Stores a file so that it never exists half-written. `writeFile(temporaryPath)` creates it and
     * resolves to its properties, which are returned with its `localUri`.
     */
    async storeFile(scope, writeFile) {
      const temporaryPath = `${INCOMING_DIRECTORY}/${uuid.v4()}`;
      try {
        const file = await writeFile(temporaryPath);
        const localUri = getFilePath(scope, file);
        if (!(await fileSystem.hasFile(localUri))) {
          await fileSystem.moveFile(temporaryPath, localUri);
        }
        return { ...file, localUri };
      } finally {
        await fileSystem.deletePath(temporaryPath);
      }
    },

    deleteFiles: scope => fileSystem.deletePath(getDirectory(scope)),

    /** Deletes the files and thumbnails of `scope` whose hash `listUsedHashes()` does not return. */
    async deleteUnusedFiles(scope, listUsedHashes) {
      // Read after the directory listing, so that it covers a file added meanwhile.
      let usedHashes;
      await deleteEntries(getDirectory(scope), ({ name }) => {
        usedHashes ??= new Set(listUsedHashes());
        return !usedHashes.has(name.split('.')[0]);
      });
    },

    /** Deletes what a killed process left behind, and old cache entries. */
    async deleteStaleFiles(existingDraftIds) {
      await fileSystem.deletePath(INCOMING_DIRECTORY);
      await deleteEntries(DRAFTS_DIRECTORY, ({ name }) => !existingDraftIds.includes(name));
      const isExpired = ({ modifiedAtMs }) => Date.now() - modifiedAtMs > CACHE_RETENTION_MS;
      for (const { name } of await fileSystem.listDirectory(CACHE_DIRECTORY)) {
        await deleteEntries(`${CACHE_DIRECTORY}/${name}`, isExpired);
      }
    },
  };
}
