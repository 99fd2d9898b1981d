import { isSamePrincipal } from '@constata/core';
import { ApiError } from '../../api/ApiError';
import { selectDrafts } from '../../store/draftsSlice';

/** `link` is `{ instanceHost, publicToken }`. No request made for it carries a member's token. */
export function createPublicFormsController({ store, instances, forms, drafts }) {
  function getPrincipal({ instanceHost, publicToken }) {
    return { type: 'anonymous', instanceHost, publicToken };
  }

  function listEditableDrafts() {
    return selectDrafts(store.getState(), null).filter(
      draft => draft.principal.type === 'anonymous' && draft.status !== 'queued',
    );
  }

  /** Returns the newest draft of `link` that can still be edited. */
  function findDraft(link) {
    return listEditableDrafts().find(draft => isSamePrincipal(draft.principal, getPrincipal(link)));
  }

  function checkIsRevoked(principal) {
    return forms.syncCatalog(principal).then(
      () => false,
      error => error.code === 'publicLinkRevoked',
    );
  }

  /** Moves the drafts of `formId` from the instance's revoked links to the link of `principal`. */
  async function moveRevokedDrafts(principal, formId) {
    const otherDrafts = listEditableDrafts()
      .filter(draft => draft.formId === formId && !isSamePrincipal(draft.principal, principal))
      .filter(draft => draft.principal.instanceHost === principal.instanceHost);
    for (const draft of otherDrafts) {
      if (await checkIsRevoked(draft.principal)) {
        await forms.copyDraftForm(draft, principal);
        await drafts.updateDraft(draft.id, {
          principal,
          originalPrincipal: draft.originalPrincipal ?? draft.principal,
          status: 'editing',
          failureCode: null,
        });
      }
    }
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
    await moveRevokedDrafts(principal, form.id);
    return (
      findDraft(link) ??
      drafts.createDraft({ principal, formId: form.id, formVersion: form.version })
    );
  }

  return { findDraft, openLink };
}
