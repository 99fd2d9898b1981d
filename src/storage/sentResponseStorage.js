import { getCacheKey } from './cacheKeys';

const getSummariesKey = principal => getCacheKey(principal, 'sent', 'summaries');
const getResponseKey = (principal, responseId) =>
  getCacheKey(principal, 'sent', 'responses', responseId, '');

/** Caches a member's recent responses. An unreadable entry counts as missing. */
export function createSentResponseStorage(storage, logger) {
  function ignoreUnreadableEntry(error) {
    logger.logError(error);
    return null;
  }

  return {
    readSummaries: async principal =>
      (await storage.getItem(getSummariesKey(principal)).catch(ignoreUnreadableEntry)) ?? [],

    /** Replaces the list, and removes the responses that are no longer in it. */
    async writeSummaries(principal, summaries) {
      await storage.setItem(getSummariesKey(principal), summaries);
      const keptPrefixes = summaries.map(({ id }) => getResponseKey(principal, id));
      await storage.removeByPrefix(getCacheKey(principal, 'sent', 'responses', ''), keptPrefixes);
    },

    hasResponse: async (principal, responseId) =>
      Boolean(
        await storage.getItem(getResponseKey(principal, responseId)).catch(ignoreUnreadableEntry),
      ),
    readResponse: (principal, responseId) =>
      storage.getLargeItem(getResponseKey(principal, responseId)).catch(ignoreUnreadableEntry),
    writeResponse: (principal, response) =>
      storage.setLargeItem(getResponseKey(principal, response.id), response),
    removeEntries: principal => storage.removeByPrefix(getCacheKey(principal, 'sent', '')),
  };
}
