import { listDefects, localizeText } from '@constata/core';
import { PDF_COLORS as COLORS } from '../../pages/createPdf.js';
import {
  buildChoice,
  buildHeading,
  buildLabel,
  buildRow,
  COLUMN_GAP,
  COLUMN_WIDTH,
  CONTENT_WIDTH,
  isShortText,
  prependHeading,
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
  const description = getDescription(defect, report);
  const columns = [
    {
      stack: [{ text: localizeText(field.label, language), bold: true }, buildLabel(location)],
      width: COLUMN_WIDTH,
    },
    { text: description, width: DESCRIPTION_WIDTH },
    { ...buildChoice(localizeText(item.label, language), item.severity), width: CHOICE_WIDTH },
  ];
  return buildRow({ columns }, { canBreak: !isShortText(description) });
}

/** Returns the nodes that list the defects; none if no answer of `report` rates a condition. */
export function buildDefectSummary(report) {
  const { form, values, listsById, strings } = report;
  const chosenItems = Object.values(listsById).flatMap(list => list.items);
  if (!chosenItems.some(item => item.severity)) {
    return [];
  }
  const defects = listDefects(form, values, listsById);
  const heading = buildHeading(`${strings.defects} (${defects.length})`, COLORS.text);
  const rows = defects.map(defect => buildDefectRow(defect, report));
  return prependHeading(
    heading,
    rows.length > 0 ? rows : [buildRow(buildChoice(strings.noDefects, 'none'))],
  );
}
