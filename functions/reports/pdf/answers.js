// `report` is the response's content with `language`, `strings` and `imagesByAttachment`.
import {
  findListItem,
  formatDuration,
  formatValue,
  localizeText,
  projectOutline,
} from '@constata/core';
import { PDF_COLORS as COLORS } from '../../pages/createPdf.js';
import {
  buildChoice,
  buildFullWidthRow,
  buildLabel,
  buildLabelledRow,
  buildRow,
  buildSpacer,
  COLUMN_WIDTH,
  formatDateTime,
} from './elements.js';

const PHOTOS_PER_ROW = 3;
const PHOTO_SIZE = { width: COLUMN_WIDTH, height: COLUMN_WIDTH };
const SIGNATURE_SIZE = { width: 190, height: 70 };
const OUTLINE_SIZE = { width: COLUMN_WIDTH, height: 110 };

function buildImage(attachment, maxSize, { imagesByAttachment, strings }) {
  const image = imagesByAttachment.get(attachment);
  if (!image) {
    return buildLabel(strings.unreadableImage);
  }
  const height = Math.min(maxSize.height, (maxSize.width * image.height) / image.width);
  return { height, draw: (pdf, x, y) => pdf.image(image.jpeg, x, y, { height }) };
}

function formatCaption({ caption = '' }) {
  return caption.replace(/[\s\x85]+/g, ' ');
}

function buildPhotoRows(label, photos, report) {
  const cells = photos.map(photo => ({
    width: COLUMN_WIDTH,
    items: [
      buildImage(photo, PHOTO_SIZE, report),
      ...(photo.caption ? [buildSpacer(3), { text: formatCaption(photo), fontSize: 8 }] : []),
    ],
  }));
  const rowCount = Math.ceil(cells.length / PHOTOS_PER_ROW);
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowCells = cells.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW);
    const row = buildRow(rowCells, { isUnbreakable: true });
    return rowIndex < rowCount - 1 ? { ...row, rule: null } : row;
  });
  const labelProperties = { paddingBottom: 0, rule: null, isKeptWithNext: true };
  return [buildFullWidthRow([buildLabel(label)], labelProperties), ...rows];
}

function buildSignatureRows(label, signatures, report) {
  return signatures.map(signature =>
    buildLabelledRow(label, [
      buildImage(signature, SIGNATURE_SIZE, report),
      buildSpacer(2),
      { text: signature.signing.signerName, isBold: true },
      buildLabel(formatDateTime(signature.signing.signedAt)),
    ]),
  );
}

function buildAreaRows(label, area, report, field) {
  const { width, height } = OUTLINE_SIZE;
  function drawOutline(pdf, x, y) {
    const points = projectOutline(area.polygon, OUTLINE_SIZE);
    pdf.roundedRect(x, y, width, height, 6).fill(COLORS.background);
    pdf.lineWidth(1.5).lineJoin('round');
    pdf.polygon(...points.map(point => [x + point.x, y + point.y]));
    pdf.fillAndStroke(COLORS.primaryTint, COLORS.primary);
  }
  const text = formatValue(field, area, report);
  return [buildLabelledRow(label, [{ text }, buildSpacer(4), { height, draw: drawOutline }])];
}

function buildRecordingRows(label, recordings, { strings }, field) {
  return recordings.map(recording => {
    const duration = formatDuration(recording.durationMs);
    const parts = [strings[field.type], duration, formatCaption(recording)];
    return buildLabelledRow(label, [{ text: parts.filter(Boolean).join(' · ') }]);
  });
}

const ROW_BUILDERS_BY_TYPE = {
  photo: buildPhotoRows,
  signature: buildSignatureRows,
  area: buildAreaRows,
  video: buildRecordingRows,
  voice: buildRecordingRows,
};

/** Returns whether an answer to `field` is plain text, which fits a cell of a grid. */
export function isTextField(field) {
  return !ROW_BUILDERS_BY_TYPE[field.type];
}

export function buildAnswerText(field, value, report) {
  const text = formatValue(field, value, report).normalize('NFC');
  const item = field.type === 'reflist' && findListItem(report.listsById[field.listId], value);
  if (item?.severity) {
    return buildChoice(text, item.severity);
  }
  return { text: value.isUnverified ? `${text} (${report.strings.unverified})` : text };
}

/** Returns the rows for `value`, the answer to `field`, which is not a table. */
export function buildAnswerRows(field, value, report, labelPrefix = '') {
  const label = labelPrefix + localizeText(field.label, report.language);
  if (!isTextField(field)) {
    return ROW_BUILDERS_BY_TYPE[field.type](label, value, report, field);
  }
  return [buildLabelledRow(label, [buildAnswerText(field, value, report)])];
}
