import { isSamePrincipal } from '@constata/core';
import { ApiError } from '../../api/ApiError';
import { selectDrafts } from '../../store/draftsSlice';

/** `link` is `{ instanceHost, publicToken }`. No request made for it carries a member's token. */
export function createPublicFormsController({ store, instances, forms, drafts }) {
  function getPrincipal({ instanceHost, publicToken }) {
    return { type: 'anonymous', instanceHost, publicToken };
  }

  /** Returns the newest draft of `link` that can still be edited. */
  function findDraft(link) {
    return selectDrafts(store.getState(), null).find(
      draft => isSamePrincipal(draft.principal, getPrincipal(link)) && draft.status !== 'queued',
    );
  }

  /** Falls back to the cached form while the instance cannot be reached. */
  async function loadFormSummary(principal) {
    await instances.getInstance(principal.instanceHost);
    const [cachedForm] = await forms.loadCatalog(principal);
    try {
      const [form] = await forms.syncCatalog(principal);
      return form;
    } catch (error) {
      if (error.isTransient && cachedForm) {
        return cachedForm;
      }
      throw error;
    }
  }

  /** Resolves to the draft to fill in for `link`: the one begun earlier, or a new one. */
  async function openLink(link) {
    const principal = getPrincipal(link);
    const form = await loadFormSummary(principal);
    if (!form) {
      throw new ApiError('formWithdrawn');
    }
    return (
      findDraft(link) ??
      drafts.createDraft({ principal, formId: form.id, formVersion: form.version })
    );
  }

  return { findDraft, openLink };
}
