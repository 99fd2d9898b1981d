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
  buildLabel,
  buildLabelledRow,
  buildRule,
  COLUMN_WIDTH,
  formatDateTime,
  isShortText,
} from './elements.js';

const PHOTOS_PER_ROW = 3;
const SIGNATURE_SIZE = [190, 70];
const OUTLINE_SIZE = { width: COLUMN_WIDTH, height: 110 };

function buildImage(attachment, fit, { imagesByAttachment, strings }) {
  const image = imagesByAttachment.get(attachment);
  return image ? { image, fit } : buildLabel(strings.unreadableImage);
}

function formatCaption({ caption = '' }) {
  return caption.replace(/[\s\x85]+/g, ' ');
}

function buildPhotoRows(label, photos, report) {
  const tiles = photos.map(photo => ({
    width: COLUMN_WIDTH,
    stack: [
      buildImage(photo, [COLUMN_WIDTH, COLUMN_WIDTH], report),
      photo.caption && { text: formatCaption(photo), fontSize: 8, marginTop: 3 },
    ].filter(Boolean),
  }));
  const rows = Array.from({ length: Math.ceil(tiles.length / PHOTOS_PER_ROW) }, (_, rowIndex) => ({
    stack: [
      {
        columns: tiles.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
        margin: [0, 4],
      },
    ],
    unbreakable: true,
  }));
  rows[0].stack.unshift({ ...buildLabel(label), marginTop: 4 });
  rows.at(-1).stack.push(buildRule());
  return rows;
}

function buildSignatureRows(label, signatures, report) {
  return signatures.map(signature =>
    buildLabelledRow(label, [
      buildImage(signature, SIGNATURE_SIZE, report),
      { text: signature.signing.signerName, bold: true, marginTop: 2 },
      buildLabel(formatDateTime(signature.signing.signedAt)),
    ]),
  );
}

function buildAreaRows(label, area, report, field) {
  const { width: w, height: h } = OUTLINE_SIZE;
  const canvas = [
    { type: 'rect', x: 0, y: 0, w, h, r: 6, color: COLORS.background },
    {
      type: 'polyline',
      points: projectOutline(area.polygon, OUTLINE_SIZE),
      closePath: true,
      color: COLORS.primaryTint,
      lineColor: COLORS.primary,
      lineWidth: 1.5,
      lineJoin: 'round',
    },
  ];
  return [buildLabelledRow(label, [formatValue(field, area, report), { canvas, marginTop: 4 }])];
}

function buildRecordingRows(label, recordings, { strings }, field) {
  return recordings.map(recording => {
    const duration = formatDuration(recording.durationMs);
    const parts = [strings[field.type], duration, formatCaption(recording)];
    return buildLabelledRow(label, parts.filter(Boolean).join(' · '));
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

/** Returns the nodes for `value`, the answer to `field`, which is not a table. */
export function buildAnswerRows(field, value, report, labelPrefix = '') {
  const label = labelPrefix + localizeText(field.label, report.language);
  if (!isTextField(field)) {
    return ROW_BUILDERS_BY_TYPE[field.type](label, value, report, field);
  }
  const answer = buildAnswerText(field, value, report);
  return [buildLabelledRow(label, answer, { canBreak: !isShortText(answer.text) })];
}
