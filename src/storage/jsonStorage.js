// An entry must stay under 2 MB on Android, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const CHUNK_LENGTH = 500000;

/** Stores JSON values in `keyValueStorage`. Each write is one transaction. */
export function createJsonStorage(keyValueStorage) {
  async function listKeys(prefix) {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  /** Resolves to null for a missing `key`; rejects with a SyntaxError for a corrupt entry. */
  async function getItem(key) {
    return JSON.parse(await keyValueStorage.getItem(key));
  }

  /** Reads every entry under `prefix`. Each corrupt entry is returned in `errors`, with its `key`. */
  async function listItems(prefix) {
    const textsByKey = await keyValueStorage.getMany(await listKeys(prefix));
    const items = [];
    const errors = [];
    for (const [key, text] of Object.entries(textsByKey)) {
      try {
        items.push(JSON.parse(text));
      } catch (cause) {
        const error = new Error(`Storage entry ${key} is not valid JSON`, { cause });
        errors.push(Object.assign(error, { key }));
      }
    }
    return { items, errors };
  }

  function setItems(valuesByKey) {
    const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
    return keyValueStorage.setMany(Object.fromEntries(entries));
  }

  /** Stores a `value` of any size, as the chunk count under `key` and the chunks beside it. */
  function setLargeItem(key, value) {
    const chunks = splitText(JSON.stringify(value));
    const chunkEntries = chunks.map((chunk, index) => [getChunkKey(key, index), chunk]);
    return keyValueStorage.setMany({
      [key]: String(chunks.length),
      ...Object.fromEntries(chunkEntries),
    });
  }

  async function getLargeItem(key) {
    const chunkCount = await getItem(key);
    if (chunkCount === null) {
      return null;
    }
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
    const chunksByKey = await keyValueStorage.getMany(chunkKeys);
    return JSON.parse(chunkKeys.map(chunkKey => chunksByKey[chunkKey]).join(''));
  }

  /** Removes every entry under `prefix`, except those under one of `keptPrefixes`. */
  async function removeByPrefix(prefix, keptPrefixes = []) {
    const isKept = key => keptPrefixes.some(keptPrefix => key.startsWith(keptPrefix));
    const keys = await listKeys(prefix);
    await keyValueStorage.removeMany(keys.filter(key => !isKept(key)));
  }

  return {
    listKeys,
    listItems,
    getItem,
    getLargeItem,
    setItems,
    setLargeItem,
    setItem: (key, value) => setItems({ [key]: value }),
    removeItems: keys => keyValueStorage.removeMany(keys),
    removeByPrefix,
  };
}

function getChunkKey(key, chunkIndex) {
  return `${key}#${chunkIndex}`;
}

function splitText(text) {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    // Native storage would replace the halves of a split surrogate pair.
    const splitsSurrogatePair = text.codePointAt(startIndex + CHUNK_LENGTH - 1) > 0xffff;
    const endIndex = startIndex + CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
