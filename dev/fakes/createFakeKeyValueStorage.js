/**
 * An in-memory AsyncStorage. Each write call is atomic, as on the phone. `entries` is the
 * underlying Map: a test can read or corrupt it, and a second storage can share it.
 */
export function createFakeKeyValueStorage(entries = new Map()) {
  let writeCount = 0;
  let lastWriteNumber = Infinity;
  let isFull = false;

  async function commitWrite(applyChange, { needsSpace = false } = {}) {
    if (writeCount >= lastWriteNumber) {
      // A killed process never observes the result of a call.
      return new Promise(() => {});
    }
    writeCount += 1;
    if (needsSpace && isFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    return applyChange();
  }

  function setMany(valuesByKey) {
    const setEntries = () =>
      Object.entries(valuesByKey).forEach(([key, value]) => entries.set(key, value));
    return commitWrite(setEntries, { needsSpace: true });
  }

  function removeMany(keys) {
    return commitWrite(() => keys.forEach(key => entries.delete(key)));
  }

  return {
    getItem: async key => entries.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    getAllKeys: async () => [...entries.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    clear: () => removeMany([...entries.keys()]),

    entries,
    commitWrite,
    getWriteCount: () => writeCount,
    /** While `nextIsFull` is true, setting a value rejects; removing one still succeeds. */
    setFull(nextIsFull) {
      isFull = nextIsFull;
    },
    /** Commits `remainingWriteCount` more writes; later ones are dropped and never settle. */
    killAfterWrites(remainingWriteCount) {
      lastWriteNumber = writeCount + remainingWriteCount;
    },
  };
}
