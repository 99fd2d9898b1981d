const CACHE_NAME = 'documents';

const openCache = () => caches.open(CACHE_NAME);

async function findFile(path) {
  return (await openCache()).match(`/${path}`);
}

async function readBlob(path) {
  const file = await findFile(path);
  if (!file) {
    throw new Error(`No file at path "${path}"`);
  }
  return file.blob();
}

async function writeBlob(path, blob) {
  const headers = { 'Last-Modified': new Date().toUTCString() };
  await (await openCache()).put(`/${path}`, new Response(blob, { headers }));
}

async function listDescendantPaths(directory) {
  const requests = await (await openCache()).keys();
  const paths = requests.map(request => new URL(request.url).pathname.slice(1));
  return paths.filter(path => path.startsWith(`${directory}/`));
}

async function deletePath(path) {
  const cache = await openCache();
  const filePaths = [path, ...(await listDescendantPaths(path))];
  await Promise.all(filePaths.map(filePath => cache.delete(`/${filePath}`)));
}

/** Keeps the documents directory in the browser's Cache Storage, which outlasts a reload. */
export function createBrowserFileSystem() {
  return {
    importFile: async (sourceUri, path) => writeBlob(path, await (await fetch(sourceUri)).blob()),
    deletePath,
    hasFile: async path => Boolean(await findFile(path)),
    getUri: async path => URL.createObjectURL(await readBlob(path)),
    getByteCount: async path => (await readBlob(path)).size,

    async moveFile(sourcePath, path) {
      await writeBlob(path, await readBlob(sourcePath));
      await deletePath(sourcePath);
    },

    async calculateSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await readBlob(path)).arrayBuffer(),
      );
      return new Uint8Array(digest).toHex();
    },

    async readBase64(path, { offset, length }) {
      const slice = (await readBlob(path)).slice(offset, offset + length);
      return new Uint8Array(await slice.arrayBuffer()).toBase64();
    },

    async appendBlob(path, blob) {
      const existingBlobs = (await findFile(path)) ? [await readBlob(path)] : [];
      await writeBlob(path, new Blob([...existingBlobs, blob], { type: blob.type }));
    },

    async listDirectory(directory) {
      const entriesByName = new Map();
      for (const path of await listDescendantPaths(directory)) {
        const [name] = path.slice(directory.length + 1).split('/');
        const file = await findFile(path);
        entriesByName.set(name, {
          name,
          modifiedAtMs: Date.parse(file?.headers.get('Last-Modified')),
        });
      }
      return [...entriesByName.values()];
    },
  };
}
