import { calculateSha256 } from '../../../functions/storage/hashing.js';

/** An in-memory device with a documents directory and a cache directory. */
export function createFakeFileSystem() {
  const filesByPath = new Map();
  const cachedContentsByUri = new Map();
  let documentsUri = 'file:///documents';
  let cacheFileCount = 0;

  function readFile(path) {
    if (!filesByPath.has(path)) {
      throw new Error(`No file at path "${path}"`);
    }
    return filesByPath.get(path).content;
  }

  function writeFile(path, content) {
    filesByPath.set(path, { content, modifiedAtMs: Date.now() });
  }

  function createFile(path, content) {
    if (filesByPath.has(path)) {
      throw new Error(`A file exists at path "${path}"`);
    }
    writeFile(path, content);
  }

  const listFilePaths = directory =>
    [...filesByPath.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    hasFile: async path => filesByPath.has(path),
    getUri: async path => `${documentsUri}/${path}`,
    getByteCount: async path => readFile(path).length,
    calculateSha256: async path => calculateSha256(readFile(path)),
    readBase64: async (path, { offset, length }) =>
      readFile(path).toString('base64', offset, offset + length),

    async importFile(sourceUri, path) {
      if (!cachedContentsByUri.has(sourceUri)) {
        throw new Error(`No file at sourceUri "${sourceUri}"`);
      }
      createFile(path, cachedContentsByUri.get(sourceUri));
      cachedContentsByUri.delete(sourceUri);
    },
    async moveFile(sourcePath, path) {
      createFile(path, readFile(sourcePath));
      filesByPath.delete(sourcePath);
    },
    async appendBlob(path, blob) {
      const addedContent = Buffer.from(await blob.arrayBuffer());
      const existingContent = filesByPath.get(path)?.content ?? Buffer.alloc(0);
      writeFile(path, Buffer.concat([existingContent, addedContent]));
    },
    async deletePath(path) {
      [path, ...listFilePaths(path)].forEach(filePath => filesByPath.delete(filePath));
    },
    async listDirectory(directory) {
      const entries = listFilePaths(directory).map(path => {
        const [name] = path.slice(directory.length + 1).split('/');
        return [name, { name, modifiedAtMs: filesByPath.get(path).modifiedAtMs }];
      });
      return [...new Map(entries).values()];
    },

    readFile,
    writeFile,
    listFilePaths,
    /** Stores `content` as a camera or recorder would, and returns its URI. */
    createCacheFile(content) {
      cacheFileCount += 1;
      const uri = `file:///cache/${cacheFileCount}`;
      cachedContentsByUri.set(uri, content);
      return uri;
    },
    purgeCacheDirectory: () => cachedContentsByUri.clear(),
    moveDocumentsDirectory(uri) {
      documentsUri = uri;
    },
  };
}
