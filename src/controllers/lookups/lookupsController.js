import { listFieldsAndColumns, matchesSearchQuery } from '@constata/core';
import { createLookupsApi } from '../../api/lookupsApi';
import { createLookupStorage } from '../../storage/lookupStorage';
import { selectIsOnline } from '../../store/connectivitySlice';

function listFieldsOfType(forms, type) {
  return forms.flatMap(listFieldsAndColumns).filter(field => field.type === type);
}

/** Searches the instance's directories, and keeps the bank table and recent titles offline. */
export function createLookupsController({ store, storage, forms, logger, getApiClient }) {
  const lookupStorage = createLookupStorage(storage, logger);
  const getApi = principal => createLookupsApi(getApiClient(principal));
  let cacheClearCount = 0;

  /** Passes the result of `download` to `write`, unless a sign-out cleared the cache meanwhile. */
  async function cacheDownload(download, write) {
    const initialClearCount = cacheClearCount;
    const result = await download();
    if (cacheClearCount === initialClearCount) {
      await write(result);
    }
  }

  function syncBankTable(principal) {
    return cacheDownload(
      async () => {
        const cachedTable = await lookupStorage.readBankTable(principal);
        return getApi(principal).fetchBankTable(cachedTable?.version);
      },
      table => table.banksByIid && lookupStorage.writeBankTable(principal, table),
    );
  }

  function syncRecentResponses(principal, formId) {
    return cacheDownload(
      () => getApi(principal).searchResponses({ formId }),
      ({ results }) => lookupStorage.writeRecentResponses(principal, formId, results),
    );
  }

  forms.onFormsCached(({ principal, forms: definitions }) => {
    const links = principal.type === 'member' ? listFieldsOfType(definitions, 'link') : [];
    const linkedFormIds = new Set(links.map(link => link.linkedFormId));
    return Promise.all([
      listFieldsOfType(definitions, 'iban').length > 0 && syncBankTable(principal),
      ...[...linkedFormIds].map(formId => syncRecentResponses(principal, formId)),
    ]);
  });

  forms.onCacheCleared(principal => {
    cacheClearCount += 1;
    // Covers a download that was written while the cache was being cleared.
    return lookupStorage.removeEntries(principal);
  });

  /** Resolves to `{ [iid]: { name, bic } }`; it is empty if it is not cached and cannot be fetched. */
  async function getBanks(principal) {
    const cachedTable = await lookupStorage.readBankTable(principal);
    if (cachedTable) {
      return cachedTable.banksByIid;
    }
    await syncBankTable(principal).catch(logger.logError);
    return (await lookupStorage.readBankTable(principal))?.banksByIid ?? {};
  }

  async function searchRecentResponses(principal, { formId, query }) {
    const responses = (await lookupStorage.readRecentResponses(principal, formId)) ?? [];
    const results = responses.filter(response => matchesSearchQuery(response.title, query));
    return { results, nextCursor: null, isCached: true };
  }

  /**
   * Resolves to the page `{ results, nextCursor }` of `search`: `{ formId, query, cursor, signal }`.
   * If the instance is unreachable, the first page comes from the cache and has `isCached`.
   */
  async function searchResponses(principal, search) {
    const isFirstPage = !search.cursor;
    if (isFirstPage && !selectIsOnline(store.getState())) {
      return searchRecentResponses(principal, search);
    }
    try {
      return await getApi(principal).searchResponses(search);
    } catch (error) {
      if (isFirstPage && error.code === 'networkFailure') {
        return searchRecentResponses(principal, search);
      }
      throw error;
    }
  }

  return {
    getBanks,
    searchResponses,
    searchDirectory: (principal, search) => getApi(principal).searchDirectory(search),
  };
}
