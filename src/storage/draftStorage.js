import { getPrincipalKey } from '@constata/core';

const SUMMARY_PREFIX = 'drafts/';
const SUMMARY_COPY_PREFIX = 'draftCopies/';
const VALUES_PREFIX = 'draftValues/';
const PREFIXES = [SUMMARY_PREFIX, SUMMARY_COPY_PREFIX, VALUES_PREFIX];

// A draft that moves to another public link keeps its keys, so that the move is a single write.
function getDraftKey(prefix, { principal, originalPrincipal = principal, id = '' }) {
  return `${prefix}${getPrincipalKey(originalPrincipal)}/${id}`;
}

/**
 * A draft's summary and values are separate entries, so that launching reads no values. The summary
 * is stored twice, because the values cannot be opened without it.
 */
export function createDraftStorage(storage, logger) {
  function readSummaryCopy(summaryKey) {
    const copyKey = summaryKey.replace(SUMMARY_PREFIX, SUMMARY_COPY_PREFIX);
    return storage.getItem(copyKey).catch(logger.logError);
  }

  return {
    async listDrafts() {
      const { items, errors } = await storage.listItems(SUMMARY_PREFIX);
      errors.forEach(error => logger.logError(error));
      const copies = await Promise.all(errors.map(({ key }) => readSummaryCopy(key)));
      return [...items, ...copies].filter(draft => draft?.id && draft.principal);
    },

    /** Includes the ids of drafts whose entries are corrupt. */
    async listDraftIds() {
      const keys = await storage.listKeys(SUMMARY_PREFIX);
      return keys.map(key => key.split('/').at(-1));
    },

    /** Rejects with a SyntaxError if the entry is corrupt. */
    async readValues(draft) {
      return (await storage.getItem(getDraftKey(VALUES_PREFIX, draft))) ?? {};
    },

    /** Writes the summary `draft` and, if given, its `values` in one transaction. */
    writeDraft(draft, values) {
      return storage.setItems({
        [getDraftKey(SUMMARY_PREFIX, draft)]: draft,
        [getDraftKey(SUMMARY_COPY_PREFIX, draft)]: draft,
        ...(values && { [getDraftKey(VALUES_PREFIX, draft)]: values }),
      });
    },

    removeDraft(draft) {
      return storage.removeItems(PREFIXES.map(prefix => getDraftKey(prefix, draft)));
    },

    async removeDrafts(principal) {
      for (const prefix of PREFIXES) {
        await storage.removeByPrefix(getDraftKey(prefix, { principal }));
      }
    },
  };
}
