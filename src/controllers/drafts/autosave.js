const AUTOSAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 5000;

/**
 * Calls `writeValues` at most 500 ms after a change, also while typing continues, and retries a
 * failed write. The status is 'saved', 'saving' or 'failed'.
 */
export function createAutosave({ writeValues, onStatusChange, logger }) {
  let changeCount = 0;
  let savedChangeCount = 0;
  let hasFailed = false;
  let timer = null;

  function scheduleSave(delayMs) {
    timer ??= setTimeout(() => saveChanges().catch(logger.logError), delayMs);
  }

  function cancelScheduledSave() {
    clearTimeout(timer);
    timer = null;
  }

  /** Resolves once every change so far is stored; rejects if the write fails. */
  async function saveChanges() {
    cancelScheduledSave();
    if (savedChangeCount === changeCount) {
      return;
    }
    const writtenChangeCount = changeCount;
    try {
      await writeValues();
      savedChangeCount = writtenChangeCount;
      hasFailed = false;
    } catch (error) {
      hasFailed = true;
      scheduleSave(RETRY_DELAY_MS);
      throw error;
    } finally {
      onStatusChange();
    }
  }

  function recordChange() {
    changeCount += 1;
    scheduleSave(AUTOSAVE_DELAY_MS);
  }

  function getStatus() {
    if (savedChangeCount === changeCount) {
      return 'saved';
    }
    return hasFailed ? 'failed' : 'saving';
  }

  return { recordChange, saveChanges, cancelScheduledSave, getStatus };
}
