import { FONT_PATHS } from './fonts.js';

/** The light theme's tokens. */
export const PDF_COLORS = {
  primary: '#085CA7',
  onPrimary: '#FFFFFF',
  primaryTint: '#E4EEF8',
  background: '#F1F2F7',
  border: '#E2E2E2',
  text: '#121820',
  secondaryText: '#5A616B',
  success: '#086E19',
  warning: '#7A4F00',
  error: '#C62828',
};

/** Returns the pdfmake document for `definition`, which may use the font Inter and no file or URL. */
export async function createPdf(definition) {
  const { default: pdfmake } = await import('pdfmake');
  pdfmake.setFonts({ Inter: { normal: FONT_PATHS[400], bold: FONT_PATHS[600] } });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(filePath => Object.values(FONT_PATHS).includes(filePath));
  return pdfmake.createPdf(definition);
}
