/**
 * Returns a view of the fake `fileSystem` that shares the disk and the process of `keyValueStorage`:
 * its writes are counted, refused when the disk is full, and dropped after a kill.
 */
export function addStorageFaults(fileSystem, { commitWrite }) {
  const wrapWrite =
    (methodName, options) =>
    (...parameters) =>
      commitWrite(() => fileSystem[methodName](...parameters), options);

  return {
    ...fileSystem,
    faultFreeFileSystem: fileSystem,
    importFile: wrapWrite('importFile', { needsSpace: true }),
    appendBlob: wrapWrite('appendBlob', { needsSpace: true }),
    moveFile: wrapWrite('moveFile'),
    deletePath: wrapWrite('deletePath'),
  };
}
