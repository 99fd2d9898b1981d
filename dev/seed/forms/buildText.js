/** Returns the language map that form titles, labels and hints use. */
export function buildText(en, de, fr, it) {
  return { en, de, fr, it };
}
