import { formResource } from './forms/index.js';
import { instanceResource } from './instance/index.js';
import { listResource } from './lists/index.js';
import { lookupResource } from './lookups/index.js';
import { mediaResource } from './media/index.js';
import { pageResource } from './pages/index.js';
import { linkPageResource } from './publicLinks/index.js';
import { reportResource } from './reports/index.js';
import { responseResource } from './responses/index.js';
import { sessionResource } from './sessions/index.js';
import { signInResource } from './signIn/index.js';

/**
 * Every member of a resource is optional:
 * - `createRouter(context, resources)` returns an Express router with paths relative to `/api`.
 * - `deleteExpiredData(context)` runs in the scheduled clean-up.
 * - `verifyResponse(context, submission)` throws an `HttpError` to refuse a response.
 * - `onResponseStored(context, submission)` is idempotent, because it also runs for a duplicate
 *   request. Its result is merged into the reply.
 * - `onResponseDeleted(context, response)` is idempotent and deletes what belongs to the response.
 *
 * `submission` is `{ responseId, caller, form, values, sessionId }`. Hooks run in this order.
 */
export const RESOURCES = [
  instanceResource,
  pageResource,
  linkPageResource,
  signInResource,
  formResource,
  listResource,
  lookupResource,
  mediaResource,
  reportResource,
  sessionResource,
  responseResource,
];
