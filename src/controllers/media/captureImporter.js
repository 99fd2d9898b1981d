/* global atob */
import { MAGIC_NUMBER_BYTES, findMediaErrorCode, matchesMagicNumber } from '@constata/core';
import { getThumbnailPath } from '../../storage/mediaFiles';

function createRefusal(code, { mime, bytes }) {
  return Object.assign(new Error(`Refused ${bytes} bytes of ${mime} with code ${code}`), { code });
}

export function createCaptureImporter({ fileSystem, mediaFiles, fileCleaner, logger }) {
  async function readLeadingBytes(path) {
    const base64 = await fileSystem.readBase64(path, { offset: 0, length: MAGIC_NUMBER_BYTES });
    return [...atob(base64)].map(character => character.charCodeAt(0));
  }

  async function assertAcceptable(fieldType, file, path) {
    const errorCode = findMediaErrorCode(fieldType, file);
    if (errorCode) {
      throw createRefusal(errorCode, file);
    }
    if (!matchesMagicNumber(file.mime, await readLeadingBytes(path))) {
      throw createRefusal('unsupportedMedia', file);
    }
  }

  /**
   * Moves the temporary file `uri` into the directory of a draft and resolves to the attachment,
   * without `id` and `sortIndex`. Rejects with a `code` if the file breaks a rule of `fieldType`.
   */
  return async function importCapture(draftId, fieldType, { uri, thumbnailUri, ...properties }) {
    const attachment = await mediaFiles.storeFile({ draftId }, async path => {
      await fileSystem.importFile(uri, path);
      const file = { ...properties, bytes: await fileSystem.getByteCount(path) };
      await assertAcceptable(fieldType, file, path);
      const sha256 = await fileSystem.calculateSha256(path);
      fileCleaner.keepUntilAttached(sha256);
      return { ...file, sha256, status: 'pending' };
    });
    if (thumbnailUri) {
      const thumbnailPath = getThumbnailPath(attachment.localUri);
      await fileSystem.deletePath(thumbnailPath);
      await fileSystem.importFile(thumbnailUri, thumbnailPath).catch(logger.logError);
    }
    return attachment;
  };
}
