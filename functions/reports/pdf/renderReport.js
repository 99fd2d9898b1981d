import { getResponseTitle, listAnsweredSections, localizeText } from '@constata/core';
import { getInstanceSettings } from '../../instance/instanceStore.js';
import { createPdf, PDF_COLORS as COLORS } from '../../pages/createPdf.js';
import { buildAnswerRows } from './answers.js';
import { buildDefectSummary } from './defectSummary.js';
import { drawPages } from './drawPages.js';
import {
  buildFullWidthRow,
  buildHeadingRow,
  buildLabel,
  buildRow,
  buildSpacer,
  COLUMN_WIDTH,
  formatDateTime,
} from './elements.js';
import { loadImages } from './images.js';
import { STRINGS } from './strings.js';
import { buildTable } from './tables.js';

function buildTitleBand({ instanceName, formTitle, title }) {
  const color = COLORS.onPrimary;
  const items = [
    { text: instanceName, isBold: true, fontSize: 11, color },
    buildSpacer(18),
    { text: formTitle, isBold: true, fontSize: 26, color },
    { text: title, fontSize: 14, color },
  ];
  // The band covers the page's top margin, and its text starts there.
  const paddings = { paddingTop: -20, paddingBottom: 26 };
  return buildFullWidthRow(items, { ...paddings, bandColor: COLORS.primary, rule: null });
}

function buildSubmissionDetails({ form, strings, submittedAt, submitterName }) {
  const cells = [
    [strings.submittedAt, formatDateTime(submittedAt)],
    [strings.submittedBy, submitterName ?? strings.anonymous],
    [strings.formVersion, String(form.version)],
  ].map(([label, text]) => ({
    width: COLUMN_WIDTH,
    items: [buildLabel(label), { text, isBold: true }],
  }));
  return buildRow(cells, { paddingTop: 20, paddingBottom: 0, rule: null });
}

function buildSection({ title, fields }, report) {
  const sectionTitle = localizeText(title, report.language);
  const rows = fields.flatMap(field => {
    const value = report.values[field.id];
    if (field.type === 'table') {
      return buildTable(field, value, report);
    }
    // Photos often start a page, where nothing else says which room they show.
    const hasSectionPrefix = field.type === 'photo' && Boolean(report.form.sections);
    return buildAnswerRows(field, value, report, hasSectionPrefix ? `${sectionTitle} · ` : '');
  });
  return [buildHeadingRow(sectionTitle), ...rows];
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
  const pageContent = {
    rows: [
      buildTitleBand({ instanceName, formTitle, title }),
      buildSubmissionDetails(report),
      ...buildDefectSummary(report),
      ...listAnsweredSections(form, values).flatMap(section => buildSection(section, report)),
    ],
    headerTexts: [documentTitle, instanceName],
    getFooterTexts: (pageNumber, pageCount) => [
      `${strings.reference} ${id}`,
      strings.formatPageNumber(pageNumber, pageCount),
    ],
  };
  const info = { Title: documentTitle, Author: instanceName, Creator: 'Constata' };
  return createPdf({ info, lang: `${language}-CH` }, pdf => drawPages(pdf, pageContent));
}
