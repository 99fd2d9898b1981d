import { localizeText } from '@constata/core';
import QRCode from 'qrcode';
import { createPdf, PDF_COLORS as COLORS } from '../pages/createPdf.js';
import { LOGO_SVG } from '../pages/layout.js';
import { STRINGS } from './strings.js';

// Lengths are in points, on an A4 page.
const PAGE_WIDTH = 596;
const PAGE_MARGIN = 48;
const HEADER_HEIGHT = 104;
const TITLE_AREA_HEIGHT = 190;
const QR_CODE_SIZE = 340;
const LONG_TEXT_LENGTH = 40;
const LONG_TEXT_FONT_SCALE = 0.6;
// Level Q still scans when a quarter of the code is dirty or torn.
const QR_OPTIONS = { errorCorrectionLevel: 'Q' };

export function renderQrCodePng(url) {
  return QRCode.toBuffer(url, { ...QR_OPTIONS, scale: 16 });
}

function getFontScale(texts) {
  return texts.some(text => text.length > LONG_TEXT_LENGTH) ? LONG_TEXT_FONT_SCALE : 1;
}

function buildHeader(instanceName) {
  const fontSize = 18 * getFontScale([instanceName]);
  const names = [{ text: instanceName, bold: true, fontSize }, 'Constata'];
  return {
    columns: [
      { svg: LOGO_SVG, width: 44, height: 44 },
      { stack: names, color: COLORS.onPrimary, alignment: 'left', marginTop: 3 },
    ],
    columnGap: 14,
    margin: [PAGE_MARGIN, 32, PAGE_MARGIN, 0],
  };
}

function buildTitleArea(formTitle, languages) {
  const titles = [...new Set(languages.map(language => localizeText(formTitle, language)))];
  const scale = getFontScale(titles);
  const [mainTitle, ...translations] = titles;
  const stack = [
    { text: mainTitle, bold: true, fontSize: 38 * scale, marginBottom: 6 },
    ...translations.map(text => ({ text, fontSize: 20 * scale, color: COLORS.secondaryText })),
  ];
  return {
    layout: 'noBorders',
    table: {
      widths: ['*'],
      heights: TITLE_AREA_HEIGHT,
      body: [[{ stack, verticalAlignment: 'middle' }]],
    },
  };
}

/** Returns an A4 PDF with the QR code of `url`, in all `languages` of the instance. */
export async function renderPosterPdf({ url, formTitle, instanceName, languages }) {
  const headerBand = { type: 'rect', x: 0, y: 0, w: PAGE_WIDTH, h: HEADER_HEIGHT };
  const pdf = await createPdf({
    info: { title: localizeText(formTitle, languages[0]), author: instanceName },
    pageMargins: [PAGE_MARGIN, HEADER_HEIGHT + 16, PAGE_MARGIN, 64],
    defaultStyle: { font: 'Inter', fontSize: 13, color: COLORS.text, alignment: 'center' },
    background: { canvas: [{ ...headerBand, color: COLORS.primary }] },
    header: buildHeader(instanceName),
    content: [
      buildTitleArea(formTitle, languages),
      { svg: await QRCode.toString(url, { ...QR_OPTIONS, type: 'svg' }), width: QR_CODE_SIZE },
      {
        stack: languages.map(language => STRINGS[language].posterInstruction),
        lineHeight: 1.45,
        marginTop: 8,
      },
    ],
    footer: { text: url, fontSize: 9, color: COLORS.secondaryText, margin: [PAGE_MARGIN, 12] },
  });
  return pdf.getBuffer();
}
