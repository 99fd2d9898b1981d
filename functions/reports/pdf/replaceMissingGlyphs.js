import { openSync } from 'fontkit';
import { FONT_PATHS } from '../../pages/fonts.js';

const font = openSync(FONT_PATHS[400]);
const VISIBLE_CHARACTER_PATTERN = /[^\s\x85\p{Default_Ignorable_Code_Point}]/gu;

/** PDFKit draws a character that the font lacks wider than it measures it, which shifts the line. */
export function replaceMissingGlyphs(text) {
  return text.replace(VISIBLE_CHARACTER_PATTERN, character =>
    font.hasGlyphForCodePoint(character.codePointAt(0)) ? character : '□',
  );
}
