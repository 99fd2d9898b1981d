import { localizeText } from '@constata/core';
import QRCode from 'qrcode';
import sharp from 'sharp';
import {
  CONTENT_WIDTH,
  createPdf,
  PAGE_MARGIN,
  PAGE_WIDTH,
  PDF_COLORS as COLORS,
  selectFont,
} from '../pages/createPdf.js';
import { LOGO_SVG } from '../pages/layout.js';
import { STRINGS } from './strings.js';

// Lengths are in points.
const HEADER_HEIGHT = 104;
const LOGO = { y: 30, size: 44, dpi: 600 };
const NAME_OFFSET = LOGO.size + 14;
const TITLE_CENTER_Y = 215;
const QR_CODE = { y: 314, size: 340 };
const URL_Y = 790;
const LONG_TEXT_LENGTH = 40;
const LONG_TEXT_FONT_SCALE = 0.6;
const CENTERED = { width: CONTENT_WIDTH, align: 'center' };
// Level Q still scans when a quarter of the code is dirty or torn.
const QR_OPTIONS = { errorCorrectionLevel: 'Q', scale: 16 };

export function renderQrCodePng(url) {
  return QRCode.toBuffer(url, QR_OPTIONS);
}

function getFontScale(texts) {
  return texts.some(text => text.length > LONG_TEXT_LENGTH) ? LONG_TEXT_FONT_SCALE : 1;
}

async function drawHeader(pdf, instanceName) {
  const logo = await sharp(Buffer.from(LOGO_SVG), { density: LOGO.dpi }).png().toBuffer();
  pdf.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT).fill(COLORS.primary);
  pdf.image(logo, PAGE_MARGIN, LOGO.y, { width: LOGO.size });
  selectFont(pdf, { isBold: true, fontSize: 18 * getFontScale([instanceName]) })
    .fillColor(COLORS.onPrimary)
    .text(instanceName, PAGE_MARGIN + NAME_OFFSET, LOGO.y + 3, {
      width: CONTENT_WIDTH - NAME_OFFSET,
    });
  selectFont(pdf, { fontSize: 13 }).text('Constata');
}

/** Returns `title` with a font size at which none of its words is split. */
function fitLongestWord(pdf, title) {
  const wordWidths = title.text
    .split(' ')
    .map(word => selectFont(pdf, title).widthOfString(`${word} `));
  const scale = Math.min(1, CONTENT_WIDTH / Math.max(...wordWidths));
  return { ...title, fontSize: Math.floor(title.fontSize * scale) };
}

function drawTitles(pdf, formTitle, languages) {
  const titles = [...new Set(languages.map(language => localizeText(formTitle, language)))];
  const scale = getFontScale(titles);
  const [mainTitle, ...translations] = titles;
  const texts = [
    { text: mainTitle, isBold: true, fontSize: 38 * scale, color: COLORS.text },
    ...translations.map(text => ({ text, fontSize: 20 * scale, color: COLORS.secondaryText })),
  ].map(title => fitLongestWord(pdf, title));
  const height = texts.reduce(
    (sum, title) => sum + selectFont(pdf, title).heightOfString(title.text, CENTERED),
    0,
  );
  pdf.y = Math.max(HEADER_HEIGHT, TITLE_CENTER_Y - height / 2);
  for (const title of texts) {
    selectFont(pdf, title).fillColor(title.color).text(title.text, PAGE_MARGIN, pdf.y, CENTERED);
  }
}

/** Returns an A4 PDF with the QR code of `url`, in all `languages` of the instance. */
export function renderPosterPdf({ url, formTitle, instanceName, languages }) {
  const info = { Title: localizeText(formTitle, languages[0]), Author: instanceName };
  const instructions = languages.map(language => STRINGS[language].posterInstruction).join('\n');

  return createPdf({ info }, async pdf => {
    await drawHeader(pdf.addPage(), instanceName);
    drawTitles(pdf, formTitle, languages);
    const { y, size } = QR_CODE;
    pdf.image(await renderQrCodePng(url), (PAGE_WIDTH - size) / 2, y, { width: size });
    selectFont(pdf, { fontSize: 13 })
      .fillColor(COLORS.text)
      .text(instructions, PAGE_MARGIN, y + size + 8, { ...CENTERED, lineGap: 7 });
    selectFont(pdf, { fontSize: 9 })
      .fillColor(COLORS.secondaryText)
      .text(url, PAGE_MARGIN, URL_Y, CENTERED);
  });
}
