/** Returns `Anna, Luca and Marie` in the language of `t`. Hermes has no Intl.ListFormat. */
export function joinNames(names, t) {
  if (names.length === 1) {
    return names[0];
  }
  return t('common:nameList', {
    leadingNames: names.slice(0, -1).join(', '),
    finalName: names.at(-1),
  });
}
