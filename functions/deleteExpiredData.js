import { RESOURCES } from './resources.js';

/** Runs the clean-up of every resource. A failure in one does not stop the others. */
export async function deleteExpiredData(context) {
  const results = await Promise.allSettled([
    context.rateLimiter.deleteExpiredCounters(),
    ...RESOURCES.map(resource => resource.deleteExpiredData?.(context)),
  ]);
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} clean-up tasks failed`);
  }
}
