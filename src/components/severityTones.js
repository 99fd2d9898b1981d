const TONES_BY_SEVERITY = { none: 'success', minor: 'warning', major: 'error' };

/** Returns the theme tone of a reference list item. */
export function getItemTone(item) {
  return TONES_BY_SEVERITY[item.severity] ?? 'primary';
}
