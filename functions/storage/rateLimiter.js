import { RATE_LIMITS } from '@constata/core';
import { HttpError } from '../http/HttpError.js';
import { deleteExpiredDocuments, SCHEMA_VERSION } from './documents.js';
import { calculateSha256 } from './hashing.js';

const COLLECTION_NAME = 'rateCounters';

/**
 * Counts amounts per `limitName` (a key of `RATE_LIMITS`) and `key` in Firestore transactions, so
 * a limit holds across function instances. A window opens with its first amount.
 *
 * To limit failures, `consumeQuota` before the attempt and `refundQuota` after a success: counting after
 * the failure would let concurrent attempts exceed the limit.
 */
export function createRateLimiter({ firestore, getNow }) {
  const lastUpdatesByCounterId = new Map();

  // Concurrent transactions on one document abort each other, so this instance queues its own.
  async function updateCounter(limitName, key, getNextCounter) {
    const counterId = `${limitName}-${calculateSha256(key)}`;
    const reference = firestore.collection(COLLECTION_NAME).doc(counterId);
    const runTransaction = () =>
      firestore.runTransaction(async transaction => {
        const stored = (await transaction.get(reference)).data();
        const now = getNow();
        const counter =
          stored?.expiresAt.toDate() > now
            ? { amount: stored.amount, expiresAt: stored.expiresAt.toDate() }
            : { amount: 0, expiresAt: new Date(now.getTime() + RATE_LIMITS[limitName].windowMs) };
        transaction.set(reference, { schemaVersion: SCHEMA_VERSION, ...getNextCounter(counter) });
      });

    const update = Promise.allSettled([lastUpdatesByCounterId.get(counterId)]).then(runTransaction);
    lastUpdatesByCounterId.set(counterId, update);
    try {
      await update;
    } finally {
      if (lastUpdatesByCounterId.get(counterId) === update) {
        lastUpdatesByCounterId.delete(counterId);
      }
    }
  }

  function assertAmountFits(limitName, counter, amount) {
    if (counter.amount + amount > RATE_LIMITS[limitName].maxAmount) {
      const retryAfterSeconds = Math.ceil((counter.expiresAt - getNow()) / 1000);
      throw new HttpError(429, 'rateLimited', `${limitName} exceeded`, { retryAfterSeconds });
    }
  }

  return {
    /** Throws the 429 that `consumeQuota` would throw for an amount of 1, and adds nothing. */
    assertBelowLimit(limitName, key) {
      return updateCounter(limitName, key, counter => {
        assertAmountFits(limitName, counter, 1);
        return counter;
      });
    },

    /** Adds `amount`, or throws a 429 and adds nothing if the total would exceed the limit. */
    consumeQuota(limitName, key, amount = 1) {
      return updateCounter(limitName, key, counter => {
        assertAmountFits(limitName, counter, amount);
        return { ...counter, amount: counter.amount + amount };
      });
    },

    refundQuota(limitName, key, amount = 1) {
      return updateCounter(limitName, key, counter => ({
        ...counter,
        amount: Math.max(0, counter.amount - amount),
      }));
    },

    deleteExpiredCounters() {
      return deleteExpiredDocuments({ firestore, getNow }, COLLECTION_NAME);
    },
  };
}
