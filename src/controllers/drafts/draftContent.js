import {
  buildOutline,
  formatValue,
  getResponseTitle,
  getSharedForm,
  migrateValues,
} from '@constata/core';

/**
 * Loads `{ form, listsById, values }` for `draft`. If a newer form version applies, the values are
 * migrated to it and `summaryChanges` holds what the caller must store with them.
 */
export async function loadDraftContent({ draft, values, forms, language }) {
  const { principal, formId, sessionId } = draft;

  async function loadVersion(formVersion) {
    const fullForm = await forms.getForm(principal, formId, formVersion, sessionId);
    const form = draft.mode === 'shared' ? getSharedForm(fullForm) : fullForm;
    return { form, listsById: await forms.getLists(principal, form, sessionId) };
  }

  const [previous, catalogForms] = await Promise.all([
    loadVersion(draft.formVersion),
    forms.loadCatalog(principal),
  ]);
  const latestVersion = catalogForms.find(form => form.id === formId)?.version ?? 0;
  // A queued draft is sent as it was confirmed, and a live session pins its version.
  if (latestVersion <= draft.formVersion || draft.status === 'queued' || sessionId) {
    return { ...previous, values };
  }

  const { form, listsById } = await loadVersion(latestVersion);
  const migration = migrateValues({ previousForm: previous.form, form, values, listsById });
  const discardedAnswers = migration.discardedAnswers.map(({ field, value }) => ({
    label: field.label,
    text: formatValue(field, value, { language, listsById: previous.listsById }),
  }));
  const summaryChanges = {
    formVersion: form.version,
    formTitle: form.title,
    title: getResponseTitle(form, migration.values, { language, listsById }),
    progress: buildOutline(form, migration.values).progress,
    versionChange: {
      discardedAnswers: [...(draft.versionChange?.discardedAnswers ?? []), ...discardedAnswers],
    },
  };
  return { form, listsById, values: migration.values, summaryChanges };
}
