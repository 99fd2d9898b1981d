import { getCacheKey } from './cacheKeys';

const getCatalogKey = principal => getCacheKey(principal, 'catalog');
const getFormKey = (principal, { id, version }) => getCacheKey(principal, 'forms', id, version, '');
const getListKey = (principal, listId) => getCacheKey(principal, 'lists', listId);
const getListVersionKey = (principal, listId) => getCacheKey(principal, 'listVersions', listId);

/** Caches the catalog, form versions and reference lists. A missing entry reads as null. */
export function createFormStorage(storage, logger) {
  // A corrupt entry counts as missing, so that it is downloaded again.
  function ignoreCorruptEntry(error) {
    if (!(error instanceof SyntaxError)) {
      throw error;
    }
    logger.logError(error);
    return null;
  }

  return {
    readCatalog: principal => storage.getItem(getCatalogKey(principal)).catch(ignoreCorruptEntry),
    writeCatalog: (principal, catalog) => storage.setItem(getCatalogKey(principal), catalog),

    readForm: (principal, id, version) =>
      storage.getLargeItem(getFormKey(principal, { id, version })).catch(ignoreCorruptEntry),
    writeForm: (principal, form) => storage.setLargeItem(getFormKey(principal, form), form),

    /** Removes every form version of `principal` that is not among `keptForms`. */
    async removeOtherForms(principal, keptForms) {
      const keptPrefixes = keptForms.map(form => getFormKey(principal, form));
      await storage.removeByPrefix(getCacheKey(principal, 'forms', ''), keptPrefixes);
    },

    readList: (principal, listId) =>
      storage.getLargeItem(getListKey(principal, listId)).catch(ignoreCorruptEntry),
    readListVersion: (principal, listId) =>
      storage.getItem(getListVersionKey(principal, listId)).catch(ignoreCorruptEntry),
    async writeList(principal, list) {
      await storage.setLargeItem(getListKey(principal, list.id), list);
      await storage.setItem(getListVersionKey(principal, list.id), list.version);
    },

    clearCache: principal => storage.removeByPrefix(getCacheKey(principal)),
  };
}
