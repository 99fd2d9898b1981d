import { isDeepStrictEqual } from 'node:util';
import { getReferencedListIds, validateFormDefinition } from '@constata/core';
import { HttpError } from '../http/HttpError.js';
import { idSchema } from '../http/validation.js';
import { compressJson, decompressJson } from '../storage/compressedJson.js';
import { SCHEMA_VERSION } from '../storage/documents.js';
import { notifyFormsChanged } from './notifications.js';

// A version is one Firestore document, which holds at most 1 MiB.
const MAX_COMPRESSED_DEFINITION_BYTES = 1_000_000;

function getFormReference({ firestore }, formId) {
  return firestore.collection('forms').doc(formId);
}

function getVersionReference(context, formId, version) {
  return getFormReference(context, formId).collection('versions').doc(String(version));
}

async function listDocumentIds({ firestore }, collectionName) {
  const snapshot = await firestore.collection(collectionName).select().get();
  return snapshot.docs.map(({ id }) => id);
}

function buildSummary(form) {
  return {
    schemaVersion: SCHEMA_VERSION,
    id: form.id,
    version: form.version,
    title: form.title,
    updatedAt: form.updatedAt,
    isWithdrawn: false,
    isPublic: form.isPublic ?? false,
    visibleToRoles: form.visibleToRoles ?? [],
    responseVisibleToRoles: form.responseVisibleToRoles ?? [],
    listIds: getReferencedListIds(form),
  };
}

/** Returns the current state of a form (see `buildSummary`), or null if it was never published. */
export async function getFormSummary(context, formId) {
  return (await getFormReference(context, formId).get()).data() ?? null;
}

export async function getExistingFormSummary(context, formId) {
  const summary = idSchema.safeParse(formId).success && (await getFormSummary(context, formId));
  if (!summary) {
    throw new HttpError(404, 'notFound', `Form "${formId}" does not exist`);
  }
  return summary;
}

/** Returns the summaries of all forms, withdrawn ones included. */
export async function listFormSummaries({ firestore }) {
  return (await firestore.collection('forms').get()).docs.map(document => document.data());
}

/** Returns a published definition, also of a withdrawn form, or null. */
export async function getFormVersion(context, formId, version) {
  const snapshot = await getVersionReference(context, formId, version).get();
  return snapshot.exists ? decompressJson(snapshot.get('compressedDefinition')) : null;
}

/** Returns `{ path, message }` for each reason why this instance cannot publish `definition`. */
export async function listPublishingErrors(context, definition) {
  const [listIds, formIds] = await Promise.all([
    listDocumentIds(context, 'lists'),
    listDocumentIds(context, 'forms'),
  ]);
  return validateFormDefinition(definition, { listIds, formIds });
}

/**
 * Publishes `definition` and returns it as stored. Changed content becomes the next version;
 * unchanged content keeps its version, so drafts see no update. Versions are never modified.
 */
export async function publishForm(context, definition) {
  const issues = await listPublishingErrors(context, definition);
  if (issues.length > 0) {
    throw new HttpError(422, 'invalidForm', 'The form definition is invalid', { issues });
  }
  const { version, updatedAt, publicToken, ...content } = definition;

  const publishedForm = await context.firestore.runTransaction(async transaction => {
    const reference = getFormReference(context, content.id);
    const summary = (await transaction.get(reference)).data();
    if (summary) {
      const currentForm = await getFormVersion(context, summary.id, summary.version);
      const candidate = { ...content, version: summary.version, updatedAt: summary.updatedAt };
      if (isDeepStrictEqual(currentForm, JSON.parse(JSON.stringify(candidate)))) {
        transaction.update(reference, { isWithdrawn: false });
        return currentForm;
      }
    }

    const form = {
      ...content,
      version: (summary?.version ?? 0) + 1,
      updatedAt: context.getNow().toISOString(),
    };
    const compressedDefinition = await compressJson(form);
    if (compressedDefinition.length > MAX_COMPRESSED_DEFINITION_BYTES) {
      const message = `The compressed form exceeds ${MAX_COMPRESSED_DEFINITION_BYTES} bytes`;
      throw new HttpError(422, 'invalidForm', message);
    }
    transaction.create(getVersionReference(context, form.id, form.version), {
      schemaVersion: SCHEMA_VERSION,
      compressedDefinition,
    });
    transaction.set(reference, buildSummary(form));
    return form;
  });
  await notifyFormsChanged(context);
  return publishedForm;
}

/** Hides a form and refuses new responses to it. Its versions and responses are kept. */
export async function withdrawForm(context, formId) {
  await getExistingFormSummary(context, formId);
  await getFormReference(context, formId).update({ isWithdrawn: true });
  await notifyFormsChanged(context);
}
