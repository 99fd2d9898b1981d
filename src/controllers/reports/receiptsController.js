import { isSamePrincipal } from '@constata/core';
import { ApiError } from '../../api/ApiError';
import { createReceiptApi } from '../../api/reportsApi';
import {
  getSessionReceiptId,
  removeReceipt,
  selectAllReceipts,
  selectReceipt,
  setReceipt,
  setReceipts,
} from '../../store/receiptsSlice';

const KEY_PREFIX = 'receipts/';

/**
 * Keeps the receipts with which session participants and anonymous respondents reach their copy.
 * They outlive the draft and the session. A respondent's has the draft id as its id.
 */
export function createReceiptsController({ adapters, store, storage }) {
  // The store comes first, so that a full disk does not withhold the copy from the open screen.
  function saveReceipt(receipt) {
    store.dispatch(setReceipt(receipt));
    return storage.setItem(KEY_PREFIX + receipt.id, receipt);
  }

  function addReceipt({ principal, form, ...properties }) {
    return saveReceipt({
      instanceHost: principal.instanceHost,
      formTitle: form.title,
      createdAt: new Date().toISOString(),
      isRevoked: false,
      ...(principal.type === 'member' && { memberPrincipal: principal }),
      ...properties,
    });
  }

  async function deleteReceipt(receiptId) {
    await storage.removeItems([KEY_PREFIX + receiptId]);
    store.dispatch(removeReceipt(receiptId));
  }

  async function fetchChanges(receipt) {
    try {
      const { title, submittedAt } = await createReceiptApi(adapters, receipt).fetchStatus();
      return submittedAt && { title, submittedAt };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      return error.code === 'receiptRevoked' ? { isRevoked: true } : null;
    }
  }

  return {
    async start() {
      const { items, errors } = await storage.listItems(KEY_PREFIX);
      errors.forEach(error => adapters.logger.logError(error));
      store.dispatch(setReceipts(items));
    },

    addSessionReceipt({ principal, sessionId, form, receiptToken: token }) {
      const id = getSessionReceiptId(principal, sessionId);
      return addReceipt({ id, principal, form, token, title: '', submittedAt: null });
    },

    async addSubmissionReceipt({ draft: { id, principal, title }, form, reply }) {
      const { receiptToken: token, submittedAt } = reply;
      if (token) {
        await addReceipt({ id, principal, form, token, title, submittedAt });
      }
    },

    /** Asks the instance about the receipt `receiptId`. Without a reply it stays as it is. */
    async refreshReceipt(receiptId) {
      const receipt = selectReceipt(store.getState(), receiptId);
      const changes = await fetchChanges(receipt);
      // The user may have removed it during the request.
      if (changes && selectReceipt(store.getState(), receiptId) === receipt) {
        await saveReceipt({ ...receipt, ...changes });
      }
    },

    deleteReceipt,

    async deleteMemberReceipts(principal) {
      const receipts = selectAllReceipts(store.getState()).filter(receipt =>
        isSamePrincipal(principal, receipt.memberPrincipal),
      );
      await Promise.all(receipts.map(receipt => deleteReceipt(receipt.id)));
    },
  };
}
