// Like every page function, these take a `phone` of the fixtures. `key` names a translated string.

export function getButton({ page, t }, key, parameters, parent = page) {
  return parent.getByRole('button', { name: t(key, parameters), exact: true });
}

/** For a button that a covered screen or sheet has too. */
export function getTopmostButton(phone, key, parameters) {
  return getButton(phone, key, parameters).last();
}

export function getText({ page, t }, key, parameters) {
  return page.getByText(t(key, parameters)).filter({ visible: true }).last();
}

export function goBack(phone) {
  return getButton(phone, 'common:back').click();
}
