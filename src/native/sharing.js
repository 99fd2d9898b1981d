import { CachesDirectoryPath, copyFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { FILE_SCHEME, convertUriToPath } from './media/convertUriToPath';

// Android's share provider serves only the cache, and a receiver shows the file's own name.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;

async function deleteSharedCopy() {
  if (await exists(SHARED_DIRECTORY)) {
    await unlink(SHARED_DIRECTORY);
  }
}

/** `shareText` and `shareFile` also resolve when the user closes the share sheet. */
export function createSharing(logger) {
  // A receiver may read the copy after the sheet closes, so it stays until the next share or launch.
  deleteSharedCopy().catch(logger.logError);

  return {
    deleteSharedCopy,
    shareText: message => Share.open({ message, failOnCancel: false }),

    async shareFile({ uri, mime, fileName }) {
      const copyPath = `${SHARED_DIRECTORY}/${fileName.replace(RESERVED_CHARACTERS, '-')}`;
      await deleteSharedCopy();
      await mkdir(SHARED_DIRECTORY);
      await copyFile(convertUriToPath(uri), copyPath);
      await Share.open({ url: FILE_SCHEME + encodeURI(copyPath), type: mime, failOnCancel: false });
    },
  };
}
