import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { formatDate, formatNumber, isDateString, localizeText } from '../text/index.js';
import { findListItem } from './referenceLists.js';

// Typed text that is not a number or date yet. It is saved with the draft and blocks Submit.
const unparsedInputSchema = z.strictObject({
  rawText: z.string().max(LIMITS.textLength),
  errorCode: z.enum([
    'invalidNumber',
    'ambiguousNumber',
    'tooManyDigits',
    'invalidDate',
    'ambiguousDate',
  ]),
});

function findNumberError(value, { minValue, maxValue }) {
  if (value.errorCode) {
    return { code: value.errorCode };
  }
  if (value < (minValue ?? -Infinity)) {
    return { code: 'belowMinimum', params: { limit: formatNumber(minValue) } };
  }
  if (value > (maxValue ?? Infinity)) {
    return { code: 'aboveMaximum', params: { limit: formatNumber(maxValue) } };
  }
  return null;
}

function findListItemError(itemId, field, { listsById }) {
  const list = listsById?.[field.listId];
  return list && !findListItem(list, itemId) ? { code: 'unknownListItem' } : null;
}

function formatListItem(itemId, field, { language, listsById }) {
  const list = listsById?.[field.listId];
  const item = list && findListItem(list, itemId);
  return item ? localizeText(item.label, language) : itemId;
}

export const basicValueTypes = {
  text: {
    schema: z.string().max(LIMITS.textLength),
    format: text => text,
  },
  number: {
    schema: z.union([z.number(), unparsedInputSchema]),
    findError: findNumberError,
    format: (value, { unit }, { language }) =>
      value.rawText ?? `${formatNumber(value)} ${localizeText(unit, language)}`.trim(),
  },
  date: {
    schema: z.union([z.string().refine(isDateString), unparsedInputSchema]),
    findError: value => (value.errorCode ? { code: value.errorCode } : null),
    format: value => value.rawText ?? formatDate(value),
  },
  reflist: {
    schema: z.string().max(LIMITS.textLength),
    findError: findListItemError,
    format: formatListItem,
  },
  table: {
    itemSchema: z.strictObject({}),
    format: rows => formatNumber(rows.length),
  },
};
