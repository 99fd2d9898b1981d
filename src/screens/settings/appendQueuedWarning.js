/** Adds to `message` how many of `drafts` are queued, since users take those for sent. */
export function appendQueuedWarning(t, message, drafts) {
  const count = drafts.filter(draft => draft.status === 'queued').length;
  return count > 0 ? `${message}\n\n${t('settings.queuedWarning', { count })}` : message;
}
