import { DateEditor } from './date/DateEditor';
import { locationFieldTypes } from './location';
import { mediaFieldTypes } from './media';
import { NumberEditor } from './number/NumberEditor';
import { ReferenceListEditor } from './reflist/ReferenceListEditor';
import { signatureFieldTypes } from './signature';
import { swissFieldTypes } from './swiss';
import { TableEditor } from './table/TableEditor';
import { TextEditor } from './text/TextEditor';

/**
 * `{ icon, Editor, errorNamespace? }` by field type. Fields and table cells use the same Editor,
 * with the props `field`, `fieldPath`, `label`, `value`, `isReadOnly`, `hasError`, `onFocus`,
 * `onBlur`, and `onChange(value)` and `onEdits(edits)`, which resolve to whether they took effect.
 */
export const FIELD_TYPES = {
  text: { icon: 'text-outline', Editor: TextEditor },
  number: { icon: 'calculator-outline', Editor: NumberEditor },
  date: { icon: 'calendar-outline', Editor: DateEditor },
  reflist: { icon: 'list-outline', Editor: ReferenceListEditor },
  table: { icon: 'grid-outline', Editor: TableEditor },
  ...mediaFieldTypes,
  ...locationFieldTypes,
  ...swissFieldTypes,
  ...signatureFieldTypes,
};
