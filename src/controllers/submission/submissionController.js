import { getVisibleValues, omitLocalPropertiesFromValues } from '@constata/core';
import uuid from 'react-native-uuid';
import { ApiError } from '../../api/ApiError';
import { putResponse } from '../../api/responsesApi';
import { setSubmission } from '../../store/submissionsSlice';
import { createListenerSet } from '../../utils/createListenerSet';
import { createSubmissionQueue } from './submissionQueue';

// The server answers with these before it stores anything.
const UNPROCESSED_REQUEST_CODES = ['unauthenticated', 'rateLimited'];

// No retry repairs corrupt values, so they count as a refusal.
function throwOpeningError(error) {
  throw error instanceof SyntaxError ? new ApiError('draftUnreadable', { cause: error }) : error;
}

/** Returns what the ApiError `error` changes in a summary, given its state before the attempt. */
function getFailureChanges({ isDeliveryUncertain }, error) {
  if (UNPROCESSED_REQUEST_CODES.includes(error.code)) {
    return { isDeliveryUncertain };
  }
  // A repeated request skips the uploads, which may have expired. The next attempt sends them.
  if (error.code === 'mediaIncomplete' && isDeliveryUncertain) {
    return { isDeliveryUncertain: false };
  }
  if (error.isTransient) {
    return null;
  }
  const refusal = { status: 'refused', failureCode: error.code, isDeliveryUncertain: false };
  // A stored response never changes, so the next Submit sends the draft as a new one.
  return error.code === 'responseConflict' ? { ...refusal, responseId: uuid.v4() } : refusal;
}

/** Sends each submitted draft exactly once. The queue is the drafts with the status 'queued'. */
export function createSubmissionController({ store, drafts, getApiClient, appState, logger }) {
  const preparationSteps = [];
  const submittedListeners = createListenerSet();
  const refusedListeners = createListenerSet();
  const queue = createSubmissionQueue({ store, appState, sendDraft, logger });

  async function sendDraft(draftId) {
    const queuedDraft = drafts.getDraft(draftId);
    store.dispatch(setSubmission({ draftId, phase: 'sending' }));
    let editor;
    let delivery;
    let hasStorageFailure = false;
    try {
      editor = await drafts.openDraft(draftId).catch(throwOpeningError);
      delivery = await deliverDraft(queuedDraft, editor);
    } catch (error) {
      await recordFailure(queuedDraft, error).catch(storageError => {
        hasStorageFailure = true;
        throw storageError;
      });
    } finally {
      if (!delivery) {
        store.dispatch(setSubmission({ draftId, phase: 'waiting', hasStorageFailure }));
      }
      await editor?.release();
    }
  }

  /** Resolves to the delivered submission, or to null if it was cancelled or deleted meanwhile. */
  async function deliverDraft({ id: draftId, submitCount }, editor) {
    for (const runStep of preparationSteps) {
      await runStep(editor);
    }
    await editor.save();

    // Stored before the request: after a kill, the server may hold these values already.
    const isStillQueued = draft => draft?.status === 'queued' && draft.submitCount === submitCount;
    const draft = await drafts.updateDraft(draftId, currentDraft =>
      isStillQueued(currentDraft) ? { isDeliveryUncertain: true } : {},
    );
    if (!isStillQueued(draft)) {
      return null;
    }

    const { form, listsById } = editor;
    const values = omitLocalPropertiesFromValues(form, getVisibleValues(form, editor.getValues()));
    const reply = await putResponse(getApiClient(draft.principal), draft, values);
    // After a sign-out during the request, listeners would refill the cache that it cleared.
    if (!drafts.getDraft(draftId)) {
      return null;
    }
    // Listeners run before the deletion, so that a kill repeats them at the next launch.
    const delivery = { draft, form, listsById, values, reply };
    await Promise.all(submittedListeners.notifyListeners(delivery)).catch(logger.logError);
    store.dispatch(setSubmission({ draftId, phase: 'sent', draft, reply }));
    await drafts.deleteDraft(draftId);
    return delivery;
  }

  /** Rejects if the storage fails, or if `error` is no ApiError and so came from the storage. */
  async function recordFailure(queuedDraft, error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const changes = getFailureChanges(queuedDraft, error);
    const { status, submitCount } = drafts.getDraft(queuedDraft.id) ?? {};
    const isCancelled = status === 'editing' || submitCount !== queuedDraft.submitCount;
    if (!changes || isCancelled) {
      return;
    }
    const draft = await drafts.updateDraft(queuedDraft.id, changes);
    if (draft && changes.status === 'refused') {
      refusedListeners.notifyListeners({ draft, error });
    }
  }

  /** Resolves once the validated draft is stored in the queue; sending continues in the background. */
  async function submitDraft(draftId) {
    const { mode, formVersion } = drafts.getDraft(draftId);
    if (mode === 'shared') {
      throw new Error(`Draft ${draftId} has mode "shared": only the session host submits`);
    }
    const editor = await drafts.openDraft(draftId);
    let hasRemoteEdit = false;
    const unsubscribe = editor.onEdits(({ origin }) => {
      hasRemoteEdit ||= origin === 'remote';
    });
    try {
      // Opening has migrated the draft to a form version that the user has not seen.
      if (editor.form.version !== formVersion) {
        await drafts.updateDraft(draftId, { status: 'editing', failureCode: null });
        return;
      }
      await editor.save();
      await drafts.updateDraft(draftId, ({ status, submitCount = 0 }) =>
        status === 'queued'
          ? {}
          : { status: 'queued', failureCode: null, submitCount: submitCount + 1 },
      );
      // The host has not seen a participant's edit that arrived during these writes.
      if (hasRemoteEdit) {
        drafts.stageDraftChanges(draftId, { status: 'refused', failureCode: 'changedInSession' });
      }
      queue.processDraft(draftId);
    } finally {
      unsubscribe();
      await editor.release();
    }
  }

  /** Returns a queued draft to editing, unless the server may hold it. Resolves to whether it did. */
  async function cancelSubmission(draftId) {
    const draft = await drafts.updateDraft(draftId, ({ isDeliveryUncertain }) =>
      isDeliveryUncertain ? {} : { status: 'editing', failureCode: null },
    );
    return draft?.status === 'editing';
  }

  return {
    submitDraft,
    cancelSubmission,
    retryNow: queue.processQueue,
    /** `step(editor)` runs before each attempt. An ApiError from it counts like the server's. */
    addPreparationStep: step => preparationSteps.push(step),
    onSubmitted: submittedListeners.addListener,
    onRefused: refusedListeners.addListener,
    start: queue.start,
    stop: queue.stop,
  };
}
