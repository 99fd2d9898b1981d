/** Returns where the cursor at `cursorIndex` of `previousText` belongs in `nextText`. */
export function mapCursorIndex(cursorIndex, previousText, nextText) {
  if (nextText.startsWith(previousText.slice(0, cursorIndex))) {
    return cursorIndex;
  }
  const textAfterCursor = previousText.slice(cursorIndex);
  return nextText.endsWith(textAfterCursor)
    ? nextText.length - textAfterCursor.length
    : Math.min(cursorIndex, nextText.length);
}
