import { getPrincipalKey } from '@constata/core';

const SUMMARY_PREFIX = 'drafts/';
const VALUES_PREFIX = 'draftValues/';

function getDraftKey(prefix, principal, draftId = '') {
  return `${prefix}${getPrincipalKey(principal)}/${draftId}`;
}

/** A draft's summary and values are separate entries, so that launching reads no values. */
export function createDraftStorage(storage, logger) {
  return {
    async listDrafts() {
      const { items, errors } = await storage.listItems(SUMMARY_PREFIX);
      errors.forEach(error => logger.logError(error));
      return items.filter(draft => draft?.id && draft.principal);
    },

    /** Includes the ids of drafts whose entries are corrupt. */
    async listDraftIds() {
      const keys = await storage.listKeys(SUMMARY_PREFIX);
      return keys.map(key => key.split('/').at(-1));
    },

    async readValues({ principal, id }) {
      return (await storage.getItem(getDraftKey(VALUES_PREFIX, principal, id))) ?? {};
    },

    /** Writes the summary `draft` and, if given, its `values` in one transaction. */
    writeDraft(draft, values) {
      return storage.setItems({
        [getDraftKey(SUMMARY_PREFIX, draft.principal, draft.id)]: draft,
        ...(values && { [getDraftKey(VALUES_PREFIX, draft.principal, draft.id)]: values }),
      });
    },

    removeDraft({ principal, id }) {
      return storage.removeItems([
        getDraftKey(SUMMARY_PREFIX, principal, id),
        getDraftKey(VALUES_PREFIX, principal, id),
      ]);
    },

    async removeDrafts(principal) {
      await storage.removeByPrefix(getDraftKey(SUMMARY_PREFIX, principal));
      await storage.removeByPrefix(getDraftKey(VALUES_PREFIX, principal));
    },
  };
}
