import PdfDocument from 'pdfkit';
import { FONT_PATHS } from './fonts.js';

/** A4, in points. */
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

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

/** Sets the font of the following text in `pdf`, and returns `pdf`. */
export function selectFont(pdf, { isBold = false, fontSize = 9.5 }) {
  return pdf.font(FONT_PATHS[isBold ? 600 : 400], fontSize);
}

/** Resolves to the bytes of a PDFKit document with `options`, after `drawPages(pdf)` has filled it. */
export async function createPdf(options, drawPages) {
  const pdf = new PdfDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    autoFirstPage: false,
    font: FONT_PATHS[400],
    ...options,
  });
  await drawPages(pdf);
  pdf.end();
  return Buffer.concat(await pdf.toArray());
}
