import { getCacheKey } from './cacheKeys';

export function createLookupStorage(storage, logger) {
  const getBankKey = principal => getCacheKey(principal, 'lookups', 'banks');
  const getResponsesKey = (principal, formId) =>
    getCacheKey(principal, 'lookups', 'responses', formId);

  // A corrupt entry counts as missing, so that the next sync replaces it.
  async function readEntry(key) {
    try {
      return await storage.getItem(key);
    } catch (error) {
      logger.logError(error);
      return null;
    }
  }

  return {
    readBankTable: principal => readEntry(getBankKey(principal)),
    writeBankTable: (principal, table) => storage.setItem(getBankKey(principal), table),
    readRecentResponses: (principal, formId) => readEntry(getResponsesKey(principal, formId)),
    writeRecentResponses: (principal, formId, responses) =>
      storage.setItem(getResponsesKey(principal, formId), responses),
    removeEntries: principal => storage.removeByPrefix(getCacheKey(principal, 'lookups')),
  };
}
