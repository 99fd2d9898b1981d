import {
  DocumentDirectoryPath,
  appendFile,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { FILE_SCHEME, convertUriToPath } from './convertUriToPath';

const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

function createParentDirectory(path) {
  const directory = path.slice(0, path.lastIndexOf('/'));
  return mkdir(resolvePath(directory), { NSURLIsExcludedFromBackupKey: true });
}

function convertBlobToBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function deletePath(path) {
  if (await exists(resolvePath(path))) {
    await unlink(resolvePath(path));
  }
}

async function importFile(sourceUri, path) {
  await createParentDirectory(path);
  await moveFile(convertUriToPath(sourceUri), resolvePath(path));
}

/**
 * Every `path` is relative to the documents directory. Content crosses this interface as base64 or
 * as a Blob, which native code converts: a loop over the bytes would block the JavaScript thread.
 * The target of `importFile` and `moveFile` must not exist.
 */
export function createFileSystem() {
  return {
    importFile,
    moveFile: (sourcePath, path) => importFile(resolvePath(sourcePath), path),
    deletePath,
    hasFile: path => exists(resolvePath(path)),
    getUri: async path => FILE_SCHEME + encodeURI(resolvePath(path)),
    getByteCount: async path => (await stat(resolvePath(path))).size,
    calculateSha256: path => hash(resolvePath(path), 'sha256'),
    readBase64: (path, { offset, length }) => read(resolvePath(path), length, offset, 'base64'),

    async appendBlob(path, blob) {
      await createParentDirectory(path);
      await appendFile(resolvePath(path), await convertBlobToBase64(blob), 'base64');
    },

    async listDirectory(path) {
      const entries = (await exists(resolvePath(path))) ? await readDir(resolvePath(path)) : [];
      return entries.map(({ name, mtime }) => ({ name, modifiedAtMs: Number(mtime) }));
    },
  };
}
