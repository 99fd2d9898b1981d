/** Importing picked files or finding a position goes on for seconds while the user continues. */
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
    /** Runs `task`, which stores an answer, and keeps the draft open if the user leaves it meanwhile. */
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
