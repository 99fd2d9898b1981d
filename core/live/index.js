export { getEnclosingRowPath } from './draftEdits.js';
export * from './editDocuments.js';
export * from './logicalClock.js';
export * from './participants.js';
export * from './replica.js';
export * from './sessionCode.js';
export {
  listDroppedUploads,
  listPendingUploadPaths,
  listSharedAttachments,
} from './sharedValues.js';
export { isSignedRowDeletion } from './signatureRules.js';
