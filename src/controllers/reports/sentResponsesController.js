import { LANGUAGES, localizeText, matchesSearchQuery, pickChosenListItems } from '@constata/core';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import { createSentResponseStorage } from '../../storage/sentResponseStorage';
import { selectAccount, selectMemberPrincipal } from '../../store/accountSlice';

export const CACHED_RESPONSE_COUNT = 20;

function getSearchText({ title, formTitle }) {
  return [title, ...LANGUAGES.map(language => localizeText(formTitle, language))].join(' ');
}

/** Lists and opens a member's submitted responses, and keeps the newest available offline. */
export function createSentResponsesController({ store, storage, logger, getApi }) {
  const cache = createSentResponseStorage(storage, logger);
  const runExclusively = pLimit(1);
  let signedOutMember = null;

  // A reply that arrives during or after sign-out must not refill the cleared cache.
  function canCache(principal) {
    const state = store.getState();
    return (
      isEqual(principal, selectMemberPrincipal(state)) &&
      selectAccount(state).member !== signedOutMember
    );
  }

  function updateCache(principal, writeEntries) {
    return runExclusively(() => canCache(principal) && writeEntries());
  }

  async function cacheNewestResponses(principal, summaries) {
    await updateCache(principal, () => cache.writeSummaries(principal, summaries));
    for (const { id } of summaries) {
      if (!(await cache.hasResponse(principal, id))) {
        const response = await getApi(principal).fetchResponse(id);
        await updateCache(principal, () => cache.writeResponse(principal, response));
      }
    }
  }

  function logUnlessTransient(error) {
    if (!error.isTransient) {
      logger.logError(error);
    }
  }

  return {
    /** Resolves to `{ results, nextCursor }`; without a reply, to the cached ones and `isCached`. */
    async searchResponses(principal, { query, cursor, signal }) {
      try {
        const page = await getApi(principal).searchResponses({ query, cursor, signal });
        if (!query && !cursor) {
          const summaries = page.results.slice(0, CACHED_RESPONSE_COUNT);
          cacheNewestResponses(principal, summaries).catch(logUnlessTransient);
        }
        return page;
      } catch (error) {
        if (cursor || !error.isTransient) {
          throw error;
        }
        const summaries = await cache.readSummaries(principal);
        const results = summaries.filter(summary =>
          matchesSearchQuery(getSearchText(summary), query),
        );
        return { results, nextCursor: null, isCached: true };
      }
    },

    /** Resolves to `{ id, form, values, listsById }`. A response never changes once it is stored. */
    async getResponse(principal, responseId) {
      return (
        (await cache.readResponse(principal, responseId)) ??
        getApi(principal).fetchResponse(responseId)
      );
    },

    async clearCache(principal) {
      if (canCache(principal)) {
        signedOutMember = selectAccount(store.getState()).member;
        await runExclusively(() => cache.removeEntries(principal));
      }
    },

    cacheSubmission({ draft, form, values, listsById, reply }) {
      const { principal, title } = draft;
      const { id, submittedAt } = reply;
      return updateCache(principal, async () => {
        const summary = { id, title, formTitle: form.title, submittedAt };
        const others = (await cache.readSummaries(principal)).filter(other => other.id !== id);
        await cache.writeSummaries(principal, [summary, ...others].slice(0, CACHED_RESPONSE_COUNT));
        await cache.writeResponse(principal, {
          id,
          form,
          values,
          listsById: pickChosenListItems(form, values, listsById),
        });
      });
    },
  };
}
