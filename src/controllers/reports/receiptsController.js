import { getPrincipalKey } from '@constata/core';
import { ApiError } from '../../api/ApiError';
import { createReceiptApi } from '../../api/reportsApi';
import { removeReceipt, selectReceipt, setReceipt, setReceipts } from '../../store/receiptsSlice';

const KEY_PREFIX = 'receipts/';

/**
 * Keeps the receipts with which guests and anonymous respondents reach their copy. They outlive
 * the draft and the session. A guest's has their principal key as its id, any other the draft id.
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
      ...properties,
    });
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

    addGuestReceipt({ principal, form, receiptToken: token }) {
      const id = getPrincipalKey(principal);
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

    async deleteReceipt(receiptId) {
      await storage.removeItems([KEY_PREFIX + receiptId]);
      store.dispatch(removeReceipt(receiptId));
    },
  };
}
