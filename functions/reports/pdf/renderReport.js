import { getResponseTitle, listAnsweredSections, localizeText } from '@constata/core';
import { getInstanceSettings } from '../../instance/instanceStore.js';
import { createPdf, PDF_COLORS as COLORS } from '../../pages/createPdf.js';
import { buildAnswerRows } from './answers.js';
import { buildDefectSummary } from './defectSummary.js';
import {
  buildHeading,
  buildLabel,
  COLUMN_GAP,
  COLUMN_WIDTH,
  CONTENT_WIDTH,
  formatDateTime,
  PAGE_MARGIN,
  prependHeading,
} from './elements.js';
import { loadImages } from './images.js';
import { STRINGS } from './strings.js';
import { buildTable } from './tables.js';

const VERTICAL_PAGE_MARGIN = 60;
const PAGE_WIDTH = CONTENT_WIDTH + 2 * PAGE_MARGIN + 1;
// A heading below this share of the page's height would have no room for a row under it.
const MAX_HEADING_POSITION = 0.88;

/** Returns the title on a band that extends over the page margins. */
function buildTitleBand({ instanceName, formTitle, title }) {
  const stack = [
    { text: instanceName, bold: true, fontSize: 11 },
    { text: formTitle, bold: true, fontSize: 26, marginTop: 18, lineHeight: 1 },
    { text: title, fontSize: 14, marginTop: 4 },
  ];
  const cell = {
    stack,
    color: COLORS.onPrimary,
    fillColor: COLORS.primary,
    margin: [PAGE_MARGIN, 38, PAGE_MARGIN, 24],
  };
  return {
    layout: 'noBorders',
    table: { widths: [PAGE_WIDTH], body: [[cell]] },
    margin: [-PAGE_MARGIN, -VERTICAL_PAGE_MARGIN, -PAGE_MARGIN, 18],
  };
}

function buildSubmissionDetails({ form, strings, submittedAt, submitterName }) {
  const details = [
    [strings.submittedAt, formatDateTime(submittedAt)],
    [strings.submittedBy, submitterName ?? strings.anonymous],
    [strings.formVersion, String(form.version)],
  ];
  return {
    columns: details.map(([label, text]) => ({
      stack: [buildLabel(label), { text, bold: true }],
      width: COLUMN_WIDTH,
    })),
  };
}

function buildSection({ title, fields }, report) {
  const sectionTitle = localizeText(title, report.language);
  const nodes = fields.flatMap(field => {
    const value = report.values[field.id];
    if (field.type === 'table') {
      return buildTable(field, value, report);
    }
    // Photos often start a page, where nothing else says which room they show.
    const hasSectionPrefix = field.type === 'photo' && Boolean(report.form.sections);
    return buildAnswerRows(field, value, report, hasSectionPrefix ? `${sectionTitle} · ` : '');
  });
  return prependHeading(buildHeading(sectionTitle), nodes);
}

function buildMarginLine(leftText, rightText) {
  return {
    columns: [leftText, { text: rightText, alignment: 'right', width: COLUMN_WIDTH }],
    color: COLORS.secondaryText,
    fontSize: 8,
    margin: [PAGE_MARGIN, 24, PAGE_MARGIN, 0],
  };
}

/** Returns the PDF of `content`, a result of `loadResponseContent`, in `language`. */
export async function renderReport(context, content, language) {
  const { id, form, values, listsById } = content;
  const strings = STRINGS[language];
  const { name: instanceName } = await getInstanceSettings(context);
  const imagesByAttachment = await loadImages(context, form, values);
  const report = { ...content, language, strings, imagesByAttachment };

  const formTitle = localizeText(form.title, language);
  const title = getResponseTitle(form, values, { language, listsById });
  const documentTitle = [formTitle, title].filter(Boolean).join(' · ');
  const pdf = await createPdf({
    info: { title: documentTitle, author: instanceName, creator: 'Constata' },
    language: `${language}-CH`,
    pageMargins: [PAGE_MARGIN, VERTICAL_PAGE_MARGIN],
    defaultStyle: {
      font: 'Inter',
      fontSize: 9.5,
      lineHeight: 1.1,
      color: COLORS.text,
      columnGap: COLUMN_GAP,
    },
    header: pageNumber => (pageNumber > 1 ? buildMarginLine(documentTitle, instanceName) : null),
    footer: (pageNumber, pageCount) =>
      buildMarginLine(
        `${strings.reference} ${id}`,
        strings.formatPageNumber(pageNumber, pageCount),
      ),
    pageBreakBefore: ({ headlineLevel, startPosition }) =>
      Boolean(headlineLevel) && startPosition.verticalRatio > MAX_HEADING_POSITION,
    content: [
      buildTitleBand({ instanceName, formTitle, title }),
      buildSubmissionDetails(report),
      ...buildDefectSummary(report),
      ...listAnsweredSections(form, values).flatMap(section => buildSection(section, report)),
    ],
  });
  return pdf.getBuffer();
}
