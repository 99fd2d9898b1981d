import { listDefects, localizeText } from '@constata/core';
import { CONTENT_WIDTH, PDF_COLORS as COLORS } from '../../pages/createPdf.js';
import {
  buildChoice,
  buildFullWidthRow,
  buildHeadingRow,
  buildLabel,
  buildRow,
  COLUMN_GAP,
  COLUMN_WIDTH,
} from './elements.js';

const CHOICE_WIDTH = 118;
const DESCRIPTION_WIDTH = CONTENT_WIDTH - COLUMN_WIDTH - CHOICE_WIDTH - 2 * COLUMN_GAP;

/** Returns the text answers that the choice of `defect` made visible, such as its description. */
function getDescription({ field, tableField, rowNumber }, { form, values }) {
  const siblings = tableField?.columns ?? form.fields;
  const answers = tableField ? values[tableField.id][rowNumber - 1].cells : values;
  return siblings
    .filter(
      ({ id, type, condition }) =>
        type === 'text' && condition?.fieldId === field.id && answers[id],
    )
    .map(({ id }) => answers[id])
    .join('\n');
}

function buildDefectRow(defect, report) {
  const { language, strings } = report;
  const { section, field, tableField, rowNumber, item } = defect;
  const location = tableField
    ? `${localizeText(tableField.label, language)} · ${strings.row} ${rowNumber}`
    : localizeText(section.title, language);
  const label = { text: localizeText(field.label, language), isBold: true };
  return buildRow([
    { width: COLUMN_WIDTH, items: [label, buildLabel(location)] },
    { width: DESCRIPTION_WIDTH, items: [{ text: getDescription(defect, report) }] },
    {
      width: CHOICE_WIDTH,
      items: [buildChoice(localizeText(item.label, language), item.severity)],
    },
  ]);
}

/** Returns the rows that list the defects; none if no answer of `report` rates a condition. */
export function buildDefectSummary(report) {
  const { form, values, listsById, strings } = report;
  const chosenItems = Object.values(listsById).flatMap(list => list.items);
  if (!chosenItems.some(item => item.severity)) {
    return [];
  }
  const defects = listDefects(form, values, listsById);
  const rows = defects.map(defect => buildDefectRow(defect, report));
  return [
    buildHeadingRow(`${strings.defects} (${defects.length})`, COLORS.text),
    ...(rows.length > 0 ? rows : [buildFullWidthRow([buildChoice(strings.noDefects, 'none')])]),
  ];
}
