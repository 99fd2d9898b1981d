import { FieldValue } from 'firebase-admin/firestore';
import { SCHEMA_VERSION } from '../storage/documents.js';

/** Changes the document that open apps listen to, so that they refresh their Form List. */
export async function notifyFormsChanged({ firestore }) {
  await firestore
    .doc('notifications/forms')
    .set({ schemaVersion: SCHEMA_VERSION, changedAt: FieldValue.serverTimestamp() });
}
