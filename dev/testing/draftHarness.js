import { createTestServices } from './createTestServices.js';
import { buildForm } from './formBuilders.js';

/** Creates and opens a draft of `form` in `app`, and types `valuesByPath` into it. */
export async function openNewDraft(app, form, valuesByPath = {}) {
  const { drafts } = app.services;
  const draft = await drafts.createDraft({
    principal: app.principal,
    formId: form.id,
    formVersion: form.version,
  });
  const editor = await drafts.openDraft(draft.id);
  enterValues(editor, valuesByPath);
  return editor;
}

/** Starts a signed-in app with one form of `fields`, and opens a new draft of it. */
export async function startAppWithDraft(fields, valuesByPath) {
  const form = buildForm(fields);
  const app = await createTestServices({ forms: [form] });
  return { app, form, editor: await openNewDraft(app, form, valuesByPath) };
}

export function enterValues(editor, valuesByPath) {
  const edits = Object.entries(valuesByPath).map(([fieldPath, value]) => ({ fieldPath, value }));
  return editor.applyEdits(edits);
}

/** Truncates the stored entry of `draftId` whose key starts with `keyPrefix`. */
export function corruptEntry(app, keyPrefix, draftId) {
  const { entries } = app.adapters.keyValueStorage;
  const key = [...entries.keys()].find(
    name => name.startsWith(keyPrefix) && name.endsWith(draftId),
  );
  entries.set(key, entries.get(key).slice(0, -1));
}
