import { createListenerSet } from '../../utils/createListenerSet';
import { createAutosave } from './autosave';
import { createLimitChecker, findMalformedEditError, findSignedRowError } from './editLimits';
import { createFormState } from './formState';

/**
 * Creates the editor of an open draft. Every change of a value passes through its `applyEdits`.
 * `writeDraft(editor)` stores the current values; `isReadOnly()` blocks the user's edits.
 */
export function createDraftEditor({
  draft,
  form,
  listsById,
  values,
  writeDraft,
  getPrincipal,
  isReadOnly,
  logger,
}) {
  const formState = createFormState({ form, listsById, initialValues: values });
  const findLimitError = createLimitChecker(form, formState.getValues);
  const editListeners = createListenerSet();
  const stateListeners = createListenerSet();
  const closeListeners = createListenerSet();
  const saveListeners = createListenerSet();
  const autosave = createAutosave({
    writeValues: () => Promise.all([...saveListeners.notifyListeners(), writeDraft(editor)]),
    onStatusChange: stateListeners.notifyListeners,
    logger,
  });
  let isClosed = false;

  // Limits refuse only the user's edits: refusing a remote one would lose another person's work.
  function findRefusal(edits, origin) {
    // A closed editor's autosave would overwrite what a newer editor of the draft has stored.
    if (isClosed) {
      return { code: 'formClosed' };
    }
    const shapeError = findMalformedEditError(form, edits);
    if (shapeError || origin !== 'user') {
      return shapeError;
    }
    if (isReadOnly()) {
      return { code: 'readOnly' };
    }
    return findSignedRowError(editor, edits) ?? findLimitError(edits);
  }

  const editor = {
    draftId: draft.id,
    // An open draft can move to another public link.
    get principal() {
      return getPrincipal();
    },
    form,
    listsById,
    getValues: formState.getValues,
    getValue: formState.getValue,
    getOutline: formState.getOutline,
    getError: formState.getError,
    getSaveStatus: autosave.getStatus,
    save: autosave.saveChanges,
    /** `listener(edits)` gets no `edits` if only the errors or the save status have changed. */
    subscribe: stateListeners.addListener,
    onEdits: editListeners.addListener,
    onClosed: closeListeners.addListener,
    /** `listener()` stores data that belongs to the values. If it rejects, the save has failed. */
    onSave: saveListeners.addListener,

    /**
     * Applies all of `edits` and returns null, or none and returns the refusal `{ code, params }`.
     * `origin` is 'user', 'remote' (another participant) or 'system' (an upload, for example).
     */
    applyEdits(edits, origin = 'user') {
      const refusal = findRefusal(edits, origin);
      if (refusal || edits.length === 0) {
        return refusal;
      }
      const previousValues = formState.writeEdits(edits);
      autosave.recordChange();
      editListeners.notifyListeners({ edits, origin, previousValues });
      stateListeners.notifyListeners(edits);
      return null;
    },

    markTouched(fieldPath) {
      formState.markTouched(fieldPath);
      stateListeners.notifyListeners();
    },

    async validate() {
      const errors = await formState.validateValues();
      stateListeners.notifyListeners();
      return errors;
    },
  };

  function closeEditor() {
    isClosed = true;
    autosave.cancelScheduledSave();
    closeListeners.notifyListeners();
  }

  return { editor, closeEditor, cancelAutosave: autosave.cancelScheduledSave };
}
