import { FONT_PATHS } from './fonts.js';

/** Returns the pdfmake document for `definition`, which may use the font Inter and no file or URL. */
export async function createPdf(definition) {
  const { default: pdfmake } = await import('pdfmake');
  pdfmake.setFonts({ Inter: { normal: FONT_PATHS[400], bold: FONT_PATHS[600] } });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(filePath => Object.values(FONT_PATHS).includes(filePath));
  return pdfmake.createPdf(definition);
}
