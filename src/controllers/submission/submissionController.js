import { getVisibleValues, omitLocalPropertiesFromValues } from '@constata/core';
import { ApiError } from '../../api/ApiError';
import { putResponse } from '../../api/responsesApi';
import { setSubmission } from '../../store/submissionsSlice';
import { createListenerSet } from '../createListenerSet';
import { createSubmissionQueue } from './submissionQueue';

// The server answers with these before it stores anything.
const UNPROCESSED_REQUEST_CODES = ['unauthenticated', 'rateLimited'];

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
    try {
      editor = await drafts.openDraft(draftId);
      delivery = await deliverDraft(queuedDraft, editor);
    } catch (error) {
      await recordFailure(queuedDraft, error);
    } finally {
      if (!delivery) {
        store.dispatch(setSubmission({ draftId, phase: 'waiting' }));
      }
      await editor?.release();
    }
  }

  /** Resolves to the delivered submission, or to null if the user cancelled it meanwhile. */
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
    const delivery = { draft, form, listsById, values, reply };
    await Promise.all(submittedListeners.notifyListeners(delivery)).catch(logger.logError);
    store.dispatch(setSubmission({ draftId, phase: 'sent', draft, reply }));
    await drafts.deleteDraft(draftId);
    return delivery;
  }

  async function recordFailure({ id: draftId, isDeliveryUncertain }, error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (UNPROCESSED_REQUEST_CODES.includes(error.code)) {
      await drafts.updateDraft(draftId, { isDeliveryUncertain });
    } else if (!error.isTransient) {
      const refusal = { status: 'refused', failureCode: error.code, isDeliveryUncertain: false };
      const draft = await drafts.updateDraft(draftId, refusal);
      if (draft) {
        refusedListeners.notifyListeners({ draft, error });
      }
    }
  }

  /** Resolves once the validated draft is stored in the queue; sending continues in the background. */
  async function submitDraft(draftId) {
    if (drafts.getDraft(draftId).mode === 'shared') {
      throw new Error(`Draft ${draftId} has mode "shared": only the session host submits`);
    }
    const editor = await drafts.openDraft(draftId);
    try {
      await editor.save();
      await drafts.updateDraft(draftId, ({ status, submitCount = 0 }) =>
        status === 'queued'
          ? {}
          : { status: 'queued', failureCode: null, submitCount: submitCount + 1 },
      );
      queue.processDraft(draftId);
    } finally {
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
