/**
 * Shares one editor per draft between its users: screens, the live session and the submission.
 * `loadEditor(draftId)` resolves to the result of createDraftEditor.
 */
export function createEditorPool({ loadEditor, onEditorOpened, logger }) {
  const entriesByDraftId = new Map();

  // An editor with unsaved changes stays open, so that they survive until a retry stores them.
  function closeIfUnused(draftId) {
    const entry = entriesByDraftId.get(draftId);
    if (entry?.referenceCount === 0 && entry.editor.getSaveStatus() === 'saved') {
      entriesByDraftId.delete(draftId);
      entry.closeEditor();
    }
  }

  async function loadEntry(draftId, entry) {
    try {
      Object.assign(entry, await loadEditor(draftId));
    } catch (error) {
      entriesByDraftId.delete(draftId);
      throw error;
    }
    const { editor } = entry;
    editor.subscribe(() => closeIfUnused(draftId));
    editor.release = async () => {
      entry.referenceCount -= 1;
      await editor.save().catch(logger.logError);
      closeIfUnused(draftId);
    };
    onEditorOpened(editor);
    return editor;
  }

  return {
    /** Resolves to the editor of `draftId`. The caller must call its `release` exactly once. */
    acquireEditor(draftId) {
      const entry = entriesByDraftId.get(draftId) ?? { referenceCount: 0 };
      entriesByDraftId.set(draftId, entry);
      entry.referenceCount += 1;
      entry.editorPromise ??= loadEntry(draftId, entry);
      return entry.editorPromise;
    },

    /** Returns the editor of `draftId` if it is loaded, without acquiring it. */
    findOpenEditor: draftId => entriesByDraftId.get(draftId)?.editor,

    saveEditors() {
      entriesByDraftId.forEach(entry => entry.editor?.save().catch(logger.logError));
    },

    cancelAutosaves() {
      entriesByDraftId.forEach(entry => entry.cancelAutosave?.());
    },
  };
}
