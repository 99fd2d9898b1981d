/** Resizing and importing files goes on for seconds after the picker has closed. */
export function createCaptureTracker({ drafts }) {
  const draftIdsByCapture = new Map();

  async function runWithOpenEditor(draftId, task) {
    const editor = await drafts.openDraft(draftId);
    try {
      await task();
    } finally {
      await editor.release();
    }
  }

  return {
    /** Runs `task`, which attaches files, and keeps the draft open if the user leaves it meanwhile. */
    trackCapture(draftId, task) {
      const capture = runWithOpenEditor(draftId, task);
      draftIdsByCapture.set(capture, draftId);
      return capture.finally(() => draftIdsByCapture.delete(capture));
    },

    /** Resolves once every running capture of the draft is attached or has failed. */
    async waitForCaptures(draftId) {
      const captures = [...draftIdsByCapture.keys()];
      await Promise.allSettled(
        captures.filter(capture => draftIdsByCapture.get(capture) === draftId),
      );
    },
  };
}
