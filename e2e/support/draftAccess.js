// Reaches the only draft of a phone, for answers that are too many to enter or read on screen.
import { convertValuesToEdits } from '@constata/core';
import { expect } from '@playwright/test';

/** Resolves to the result of `task(editor, input)`, which runs in the page. */
export async function runWithEditor({ page }, task, input) {
  const editorHandle = await page.evaluateHandle(() => {
    const { drafts, store } = window.services;
    return drafts.openDraft(store.getState().drafts.ids[0]);
  });
  const result = await editorHandle.evaluate(task, input);
  await editorHandle.evaluate(editor => editor.release());
  return result;
}

export function readDraft(phone) {
  return runWithEditor(phone, editor => ({ draftId: editor.draftId, values: editor.getValues() }));
}

export async function loadValues(phone, form, values) {
  const applyEdits = (editor, edits) => editor.applyEdits(edits);
  expect(await runWithEditor(phone, applyEdits, convertValuesToEdits(form, values))).toBeNull();
}
