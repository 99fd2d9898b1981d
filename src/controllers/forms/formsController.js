import { getPrincipalKey, getReferencedListIds, getSharedForm } from '@constata/core';
import pLimit from 'p-limit';
import { createFormsApi } from '../../api/formsApi';
import { createFormStorage } from '../../storage/formStorage';
import { selectAllDrafts } from '../../store/draftsSlice';
import { removeCatalog, selectCatalog, updateCatalog } from '../../store/formsSlice';
import { createListenerSet } from '../../utils/createListenerSet';

const PARALLEL_DOWNLOAD_COUNT = 4;

/** Keeps every form that a principal may fill in, and its reference lists, available offline. */
export function createFormsController({ store, storage, logger, getApiClient }) {
  const formStorage = createFormStorage(storage, logger);
  const cacheClearedListeners = createListenerSet();
  const formsCachedListeners = createListenerSet();
  const limitDownloads = pLimit(PARALLEL_DOWNLOAD_COUNT);
  const currentSyncsByPrincipalKey = new Map();

  const getApi = (principal, sessionId) => createFormsApi(getApiClient(principal), sessionId);

  /** Resolves to the cached form version, downloading it if it is missing. */
  async function getForm(principal, formId, formVersion, sessionId) {
    let form = await formStorage.readForm(principal, formId, formVersion);
    if (!form) {
      form = await getApi(principal, sessionId).fetchForm(formId, formVersion);
      await formStorage.writeForm(principal, form);
    }
    return form;
  }

  async function getList(principal, listId, sessionId) {
    let list = await formStorage.readList(principal, listId);
    if (!list) {
      list = await getApi(principal, sessionId).fetchList(listId);
      await formStorage.writeList(principal, list);
    }
    return list;
  }

  /** Resolves to the reference lists of `form` by id, downloading those that are missing. */
  async function getLists(principal, form, sessionId) {
    const lists = await Promise.all(
      getReferencedListIds(form).map(listId => getList(principal, listId, sessionId)),
    );
    return Object.fromEntries(lists.map(list => [list.id, list]));
  }

  // Listeners cache further data that the forms need. Their failure does not fail the sync.
  function notifyFormsCached(principal, forms) {
    const results = formsCachedListeners.notifyListeners({ principal, forms });
    return Promise.all(results).catch(logger.logError);
  }

  /** Caches what a participant needs. The instance refuses them the lists of host-only fields. */
  async function cacheForm(principal, { formId, formVersion, sessionId }) {
    const form = await getForm(principal, formId, formVersion, sessionId);
    await getLists(principal, getSharedForm(form), sessionId);
    await notifyFormsCached(principal, [form]);
    return form;
  }

  /**
   * Copies the cached form version of `draft`, and the lists that `principal` lacks, to the cache of
   * `principal`. The instance no longer serves a list that only an old version uses.
   */
  async function copyDraftForm(draft, principal) {
    const form = await formStorage.readForm(draft.principal, draft.formId, draft.formVersion);
    if (!form) {
      return;
    }
    await formStorage.writeForm(principal, form);
    for (const listId of getReferencedListIds(form)) {
      const list = await formStorage.readList(draft.principal, listId);
      if (list && !(await formStorage.readListVersion(principal, listId))) {
        await formStorage.writeList(principal, list);
      }
    }
  }

  /** Puts the cached catalog of `principal` into the store and resolves to its form summaries. */
  async function loadCatalog(principal) {
    const getCatalog = () => selectCatalog(store.getState(), principal);
    const storedCatalog = !getCatalog().isLoaded && (await formStorage.readCatalog(principal));
    // A sync can finish during the read.
    if (!getCatalog().isLoaded) {
      const forms = storedCatalog?.forms ?? null;
      store.dispatch(updateCatalog({ principal, isLoaded: true, forms }));
    }
    return getCatalog().forms ?? [];
  }

  /**
   * Downloads the catalog and every form and list that changed, and resolves to the form summaries.
   * A sync stops writing once a later sync or clearCache has superseded it.
   */
  async function syncCatalog(principal) {
    const syncId = Symbol('sync');
    currentSyncsByPrincipalKey.set(getPrincipalKey(principal), syncId);
    const runIfCurrent = write =>
      currentSyncsByPrincipalKey.get(getPrincipalKey(principal)) === syncId && write();
    const updateState = changes =>
      runIfCurrent(() => store.dispatch(updateCatalog({ principal, ...changes })));

    async function syncForm({ id, version }) {
      let form = await formStorage.readForm(principal, id, version);
      // A session's copy lacks the host-only fields.
      if (!form || form.isSessionCopy) {
        form = await getApi(principal).fetchForm(id, version);
        await runIfCurrent(() => formStorage.writeForm(principal, form));
      }
      return form;
    }

    async function syncList({ id, version }) {
      if ((await formStorage.readListVersion(principal, id)) !== version) {
        const list = await getApi(principal).fetchList(id);
        await runIfCurrent(() => formStorage.writeList(principal, list));
      }
    }

    updateState({ isSyncing: true });
    try {
      const { forms, lists } = await getApi(principal).fetchCatalog();
      const [definitions] = await Promise.all([
        limitDownloads.map(forms, syncForm),
        limitDownloads.map(lists, syncList),
      ]);
      await runIfCurrent(() => formStorage.writeCatalog(principal, { forms }));
      updateState({ forms, isLoaded: true, isSyncing: false, syncErrorCode: null });
      await runIfCurrent(() => notifyFormsCached(principal, definitions));
      await runIfCurrent(() => removeUnusedForms(principal, forms));
      return forms;
    } catch (error) {
      updateState({ isSyncing: false, syncErrorCode: error.code ?? 'storageFailure' });
      throw error;
    }
  }

  function removeUnusedForms(principal, currentForms) {
    const draftForms = selectAllDrafts(store.getState()).map(draft => ({
      id: draft.formId,
      version: draft.formVersion,
    }));
    return formStorage.removeOtherForms(principal, [...currentForms, ...draftForms]);
  }

  /** Deletes everything that is stored under getCacheKey(principal). */
  async function clearCache(principal) {
    currentSyncsByPrincipalKey.delete(getPrincipalKey(principal));
    await formStorage.clearCache(principal);
    store.dispatch(removeCatalog(principal));
    await Promise.all(cacheClearedListeners.notifyListeners(principal));
  }

  return {
    loadCatalog,
    syncCatalog,
    cacheForm,
    copyDraftForm,
    getForm,
    getLists,
    clearCache,
    onFormsCached: formsCachedListeners.addListener,
    onCacheCleared: cacheClearedListeners.addListener,
  };
}
