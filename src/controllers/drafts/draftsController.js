import { getResponseTitle, isSamePrincipal } from '@constata/core';
import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import { createDraftStorage } from '../../storage/draftStorage';
import {
  removeDraft,
  selectAllDrafts,
  selectDraft,
  setDraft,
  setDrafts,
} from '../../store/draftsSlice';
import { selectLanguage } from '../../store/preferencesSlice';
import { createListenerSet } from '../../utils/createListenerSet';
import { loadDraftContent } from './draftContent';
import { createDraftEditor } from './draftEditor';
import { createEditorPool } from './editorPool';

const DRAFT_SCHEMA_VERSION = 1;

export function createDraftsController({ store, storage, forms, appState, logger }) {
  const draftStorage = createDraftStorage(storage, logger);
  const openedListeners = createListenerSet();
  const deletedListeners = createListenerSet();
  const editorPool = createEditorPool({
    loadEditor,
    onEditorOpened: openedListeners.notifyListeners,
    logger,
  });
  // Writes run one at a time, so that a late autosave cannot recreate a deleted draft.
  const enqueueWrite = pLimit(1);
  let unsubscribeFromAppState;

  const getDraft = draftId => selectDraft(store.getState(), draftId);
  const getLanguage = () => selectLanguage(store.getState());

  /** Resolves to the summary of a new draft. It is neither stored nor listed before its first change. */
  async function createDraft({ principal, formId, formVersion, mode, sessionId = null }) {
    const form = await forms.getForm(principal, formId, formVersion, sessionId);
    const draft = {
      schemaVersion: DRAFT_SCHEMA_VERSION,
      id: uuid.v4(),
      principal,
      formId,
      formVersion,
      formTitle: form.title,
      title: '',
      progress: 0,
      mode: mode ?? principal.type,
      sessionId,
      status: 'editing',
      isStored: false,
      isDeliveryUncertain: false,
      failureCode: null,
      versionChange: null,
      updatedAt: new Date().toISOString(),
    };
    store.dispatch(setDraft(draft));
    return draft;
  }

  /**
   * Stores `changes` to the summary, with `values` if given, and resolves to the new summary, or to
   * undefined if the draft was deleted. `changes` may be a function of the current summary.
   */
  function updateDraft(draftId, changes, values) {
    return enqueueWrite(async () => {
      const currentDraft = getDraft(draftId);
      if (!currentDraft) {
        return undefined;
      }
      const properties = typeof changes === 'function' ? changes(currentDraft) : changes;
      await draftStorage.writeDraft({ ...currentDraft, ...properties, isStored: true }, values);
      stageDraftChanges(draftId, { ...properties, isStored: true });
      return getDraft(draftId);
    });
  }

  /** Applies `changes` to the summary at once. They are stored together with the next write. */
  function stageDraftChanges(draftId, changes) {
    store.dispatch(setDraft({ ...getDraft(draftId), ...changes }));
  }

  function writeDraft({ draftId, form, listsById, getValues, getOutline }) {
    const changes = {
      title: getResponseTitle(form, getValues(), { language: getLanguage(), listsById }),
      progress: getOutline().progress,
      updatedAt: new Date().toISOString(),
    };
    return updateDraft(draftId, changes, getValues());
  }

  async function loadEditor(draftId) {
    const draft = getDraft(draftId);
    if (!draft) {
      throw new Error(`No draft with draftId ${draftId}`);
    }
    const { summaryChanges, ...content } = await loadDraftContent({
      draft,
      values: await draftStorage.readValues(draft),
      forms,
      language: getLanguage(),
    });
    if (summaryChanges) {
      await updateDraft(draftId, summaryChanges, content.values);
    }
    const getPrincipal = () => (getDraft(draftId) ?? draft).principal;
    const isReadOnly = () => getDraft(draftId)?.status === 'queued';
    return createDraftEditor({ ...content, draft, writeDraft, getPrincipal, isReadOnly, logger });
  }

  async function deleteDraft(draftId) {
    const draft = getDraft(draftId);
    if (!draft) {
      return;
    }
    await enqueueWrite(async () => {
      await draftStorage.removeDraft(draft);
      store.dispatch(removeDraft(draftId));
    });
    await Promise.all(deletedListeners.notifyListeners(draft)).catch(logger.logError);
  }

  /** Deletes every draft of `principal`, unreadable ones included. */
  async function deleteDrafts(principal) {
    const drafts = selectAllDrafts(store.getState()).filter(draft =>
      isSamePrincipal(draft.principal, principal),
    );
    await Promise.all(drafts.map(draft => deleteDraft(draft.id)));
    await draftStorage.removeDrafts(principal);
  }

  return {
    createDraft,
    getDraft,
    updateDraft,
    stageDraftChanges,
    deleteDraft,
    deleteDrafts,
    openDraft: editorPool.acquireEditor,
    findOpenEditor: editorPool.findOpenEditor,
    listStoredDraftIds: draftStorage.listDraftIds,
    onDraftOpened: openedListeners.addListener,
    onDraftDeleted: deletedListeners.addListener,

    async start() {
      store.dispatch(setDrafts(await draftStorage.listDrafts()));
      unsubscribeFromAppState = appState.subscribe(isActive => {
        if (!isActive) {
          editorPool.saveEditors();
        }
      });
    },

    stop() {
      unsubscribeFromAppState?.();
      editorPool.cancelAutosaves();
    },
  };
}
