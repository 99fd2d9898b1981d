import { localizeText, matchesSearchQuery } from '@constata/core';

// More drafts than this would push the forms off the screen.
const COLLAPSED_DRAFT_COUNT = 4;

function buildDraftItems(drafts, isExpanded) {
  const unsentDrafts = drafts.filter(draft => draft.status !== 'editing');
  const editedDrafts = drafts.filter(draft => draft.status === 'editing');
  const orderedDrafts = [...unsentDrafts, ...editedDrafts];
  const shownDrafts = isExpanded ? orderedDrafts : orderedDrafts.slice(0, COLLAPSED_DRAFT_COUNT);
  return [
    { type: 'heading', id: 'drafts', count: drafts.length },
    ...shownDrafts.map(draft => ({ type: 'draft', id: draft.id, draft })),
  ];
}

function buildFormItems(forms, language) {
  const items = forms
    .map(form => ({ type: 'form', id: form.id, form, title: localizeText(form.title, language) }))
    .sort((first, second) => first.title.localeCompare(second.title, language));
  return [{ type: 'heading', id: 'forms', count: forms.length }, ...items];
}

function buildSearchItems({ drafts, forms, query, language }) {
  const matchingDrafts = drafts.filter(draft =>
    matchesSearchQuery(`${draft.title} ${localizeText(draft.formTitle, language)}`, query),
  );
  const matchingForms = forms.filter(form =>
    matchesSearchQuery(localizeText(form.title, language), query),
  );
  const items = [
    ...(matchingDrafts.length > 0 ? buildDraftItems(matchingDrafts, true) : []),
    ...(matchingForms.length > 0 ? buildFormItems(matchingForms, language) : []),
  ];
  return items.length > 0 ? items : [{ type: 'noMatches' }];
}

/** Returns the rows of Form List: drafts, with the submitted but unsent ones first, then forms. */
export function buildListItems({ drafts, forms, query, language, isExpanded }) {
  if (query.trim()) {
    return buildSearchItems({ drafts, forms, query, language });
  }
  return [
    ...buildDraftItems(drafts, isExpanded),
    drafts.length === 0 && { type: 'noDrafts' },
    drafts.length > COLLAPSED_DRAFT_COUNT && { type: 'draftsToggle' },
    ...buildFormItems(forms, language),
    forms.length === 0 && { type: 'noForms' },
  ].filter(Boolean);
}
